package assistant

import (
	"fmt"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/answer"
	"inkroute.app/server/internal/assistant/parser"
	"inkroute.app/server/internal/assistant/query"
)

const (
	askOwed       = "What am I owed?"
	askOverdue    = "Who’s late paying me?"
	askUninvoiced = "What haven’t I invoiced?"
	askSlowest    = "Who’s my slowest payer?"
	askIncome     = "What did I earn this month?"
	askBestClient = "Who’s my best client?"
	askAverageFee = "What’s my average fee?"
	askPayments   = "Payments this month"
	askSchedule   = "What’s on tomorrow?"
	askDocuments  = "Which documents are due back?"
	askMiles      = "Miles this year"
	askDeduction  = "Mileage deduction this year"
	askExpenses   = "Expenses by category this year"
)

// suggestFollowUps returns questions that are related to topic, which can be empty.
func suggestFollowUps(topic query.Topic) []string {
	switch topic {
	case query.Owed, query.Due, query.Invoices:
		return []string{askOverdue, askUninvoiced, askPayments}
	case query.Overdue, query.Uninvoiced, query.Payments:
		return []string{askOwed, askSlowest, askIncome}
	case query.Income, query.Profit, query.Signings:
		return []string{askBestClient, askAverageFee, askPayments}
	case query.Miles, query.Deduction, query.Expenses:
		return []string{askDeduction, askExpenses, askMiles}
	case query.Schedule, query.Documents:
		return []string{askSchedule, askDocuments, askUninvoiced}
	default:
		return []string{askOwed, askIncome, askSchedule}
	}
}

// explainMissingAnswer returns the reply to a question that was declined or not understood. It holds no figure.
func explainMissingAnswer(parsed parser.Result) api.AssistantAnswer {
	text := "I’m not sure what you’re asking. Try one thing at a time, or one of these questions."
	switch {
	case parsed.Outcome == parser.OffTopic:
		text = "I answer questions about your own records only: signings, invoices, payments, miles, expenses and your journal."
	case parsed.Outcome == parser.AdviceRequest:
		text = "I can’t give legal, tax or business advice. Ask your state’s notary office, an attorney or your accountant. I can tell you what’s in your own records."
	case parsed.Outcome == parser.ActionRequest:
		text = "I can’t write, send or change anything. I can only answer questions about your own records."
	case len(parsed.AmbiguousNames) > 0:
		text = fmt.Sprintf("I’m not sure whether you mean %s. Ask again with more of the name.", answer.JoinNames(parsed.AmbiguousNames, "or"))
	case parsed.UnknownText != "":
		text = fmt.Sprintf("I’m not sure what “%s” refers to in your records, so I won’t guess. Try other words, or one of these questions.", parsed.UnknownText)
	}
	return api.AssistantAnswer{
		Text: text, CitedIds: []uuid.UUID{}, Declined: parsed.Outcome != parser.Unsure, Suggestions: suggestFollowUps(parsed.Query.Topic),
	}
}
