package assistant

import (
	"context"

	"github.com/getkin/kin-openapi/openapi3"

	"inkroute.app/server/internal/assistant/parser"
	"inkroute.app/server/internal/assistant/query"
)

const hintInstructions = `Classify a mobile notary's question about their own business records.
topic: owed (unpaid invoices), overdue, due (invoices by due date), invoices, uninvoiced (work not yet billed), income (earned),
profit (income less expenses), payments (received), daysToPay, signings (past orders and their fees), schedule (upcoming orders),
documents (packages to return), miles, deduction (for mileage), expenses, journal (notarial acts), notarialFees (fees in the journal),
companies (contact details) or settings (mileage rate, default fee). Use "" for anything else, and for requests for advice.
conditions: quote, exactly as written, every name, place, period or other phrase that restricts which records count.`

var hintSchema = openapi3.NewObjectSchema().
	WithProperty("topic", newEnumSchema(append(query.ListTopics(), "")...)).
	WithProperty("operation", newEnumSchema(query.Operations...)).
	WithProperty("measure", newEnumSchema(query.Measures...)).
	WithProperty("groupBy", newEnumSchema("", query.Company, query.DocType, query.Category, query.Vendor, query.City, query.Month)).
	WithProperty("conditions", openapi3.NewArraySchema().WithItems(openapi3.NewStringSchema())).
	WithRequired([]string{"topic", "operation", "measure", "groupBy", "conditions"}).
	WithoutAdditionalProperties()

func (a *Assistant) parseWithLanguageModel(ctx context.Context, question string, parserContext parser.Context) (result query.Query, isUnderstood bool) {
	var hint parser.Hint
	if err := a.LanguageModel.CompleteJSON(ctx, hintInstructions, question, hintSchema, &hint); err != nil {
		a.Logger.WarnContext(ctx, "language model failed to classify a question", "error", err)
		return query.Query{}, false
	}
	return parser.ParseWithHint(question, parserContext, hint)
}

func newEnumSchema[Value ~string](values ...Value) *openapi3.Schema {
	schema := openapi3.NewStringSchema()
	for _, value := range values {
		schema.Enum = append(schema.Enum, string(value))
	}
	return schema
}
