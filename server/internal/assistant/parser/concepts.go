package parser

// concept is a meaning that several phrases share.
type concept int

const (
	// filler is a phrase that does not change the answer.
	filler concept = iota

	// The form of the question.
	howMany
	howMuch
	howLong
	who
	when
	where
	which
	average
	each
	comparison
	highest
	lowest
	most
	least
	worst
	longest
	shortest
	busiest
	slow
	fast
	first
	last
	next
	sequence
	negation
	need
	remaining
	future
	earlierPeriod
	laterPeriod
	samePeriod
	followUp
	pronoun

	// Money.
	money
	owed
	overdue
	due
	notDue
	invoice
	billed
	uninvoiced
	sent
	earn
	profit
	receive
	paid
	pay
	payer
	payment
	method
	cash
	fee
	spend
	category
	vendor
	deduction
	setting

	// Work.
	signing
	appointment
	schedule
	done
	signer
	company
	companySuffix
	kind
	city
	documents
	dueBack
	miles
	trip
	journal
	identification
	idDigits
	status
	phone
	contact
	fileNumber
	number
	tracking
	weekday
	dayUnit
	weekUnit
	monthUnit
	quarterUnit
	yearUnit

	// Questions that get no figure.
	permission
	advice
	generalization
	offTopic
	action
	unsupported
)
