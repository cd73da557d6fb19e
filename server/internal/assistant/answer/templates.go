package answer

import "inkroute.app/server/internal/assistant/query"

// topicWording holds the sentences of a topic. fillTemplate replaces their placeholders.
type topicWording struct {
	noun, total, none string
	// figureName is what a ranking by sum compares.
	figureName string
	// defaultPeriod is stated when the query has no period. It is "to date" when empty.
	defaultPeriod string
	// companyPreposition precedes the name of a company. It is "for" when empty.
	companyPreposition string
	// isLookUp is true when a name or a number asks for the record itself instead of a figure.
	isLookUp bool
}

const asOfToday = "as of today"

var topicWordings = map[query.Topic]topicWording{
	query.Owed: {
		noun: "unpaid invoice", total: "You’re owed {sum} on {count}{scope}.", none: "You’re owed nothing{scope}.",
		figureName: "unpaid balance", defaultPeriod: asOfToday, companyPreposition: "from",
	},
	query.Overdue: {
		noun: "late invoice", total: "{sum} is overdue on {count}{scope}.", none: "Nothing is overdue{scope}.",
		figureName: "overdue balance", defaultPeriod: asOfToday, companyPreposition: "from",
	},
	query.Due: {
		noun: "unpaid invoice", total: "{sum} is due on {count}{scope}.", none: "Nothing is due{scope}.",
		defaultPeriod: "from today on", companyPreposition: "from",
	},
	query.Invoices: {
		noun: "invoice", total: "You have {count}{scope}, totaling {sum}.", none: "You have no {nouns}{scope}.",
		figureName: "invoiced total", isLookUp: true,
	},
	query.Uninvoiced: {
		noun: "uninvoiced order", total: "You have {sum} to bill on {count}{scope}.", none: "You have nothing left to invoice{scope}.",
		defaultPeriod: asOfToday,
	},
	query.Income: {noun: "order", total: "You earned {sum} from {count}{scope}.", none: "You earned nothing from {nouns}{scope}.", figureName: "earnings"},
	query.Profit: {
		noun: "record", total: "Your income less expenses{scope} is {sum}, before the mileage deduction.", none: "You have no income or expenses{scope}.",
		figureName: "income less expenses",
	},
	query.Payments: {
		noun: "payment", total: "You received {sum} in {count}{scope}.", none: "You received no {nouns}{scope}.",
		figureName: "total of payments", companyPreposition: "from",
	},
	query.DaysToPay: {noun: "fully paid invoice", total: "Payment takes {average} on average, over {count}{scope}.", none: "You have no {nouns}{scope}."},
	query.Signings:  {noun: "signing", total: "You had {count}{scope}, booked at {sum}.", none: "You had no {nouns}{scope}.", isLookUp: true},
	query.Schedule: {
		noun: "signing", total: "You have {count} scheduled{scope}, worth {sum}.", none: "You have no {nouns} scheduled{scope}.",
		defaultPeriod: "on your calendar",
	},
	query.Documents: {
		noun: "document package", total: "You have {count} to return{scope}.", none: "You have no documents to return{scope}.",
		defaultPeriod: asOfToday,
	},
	query.Miles:     {noun: "trip", total: "You drove {sum} on {count}{scope}.", none: "You logged no miles{scope}.", figureName: "mileage"},
	query.Deduction: {noun: "trip", total: "Your mileage deduction is {sum} for {miles} on {count}{scope}.", none: "You have no mileage deduction{scope}."},
	query.Expenses:  {noun: "expense", total: "You spent {sum} on {count}{scope}.", none: "You have no {nouns}{scope}.", figureName: "spending"},
	query.Journal:   {noun: "journal entry", total: "You recorded {count}{scope}.", none: "You recorded no {nouns}{scope}.", isLookUp: true},
	query.NotarialFees: {
		noun: "record", total: "Your notarial fees{scope} are {sum}, with each order capped at its fee.", none: "You have no notarial fees{scope}.",
	},
	query.Companies: {noun: "company", total: "You have {count}{scope}.", none: "You have no {nouns}{scope}.", defaultPeriod: "in your directory"},
}
