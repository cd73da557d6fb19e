package intakeeval

import (
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/parser"
)

// FieldValue is empty for a blank field, and has several elements only for the signers.
type FieldValue []string

// UnmarshalJSON accepts null, a string or an array of strings.
func (v *FieldValue) UnmarshalJSON(encoded []byte) error {
	if encoded[0] == '"' {
		*v = FieldValue{""}
		return json.Unmarshal(encoded, &(*v)[0])
	}
	return json.Unmarshal(encoded, (*[]string)(v))
}

type scoredField struct {
	name     string
	getValue func(api.ExtractedFields) FieldValue
	// toKey returns the form in which two spellings of one value are equal.
	toKey func(string) string
}

var scoredFields = []scoredField{
	{"companyName", func(f api.ExtractedFields) FieldValue { return formatText(f.CompanyName) }, parser.ToCompanyKey},
	{"fileNumber", func(f api.ExtractedFields) FieldValue { return formatText(f.FileNumber) }, parser.ToComparisonKey},
	{"signerNames", func(f api.ExtractedFields) FieldValue { return f.SignerNames }, parser.ToComparisonKey},
	{"address", func(f api.ExtractedFields) FieldValue { return formatText(f.Address) }, parser.ToComparisonKey},
	{"startsAt", func(f api.ExtractedFields) FieldValue { return formatInstant(f.StartsAt) }, toInstantKey},
	{"fee", func(f api.ExtractedFields) FieldValue { return formatFee(f.FeeCents) }, toFeeKey},
	{"docType", func(f api.ExtractedFields) FieldValue { return formatText(f.DocType) }, parser.ToComparisonKey},
	{"dueBackAt", func(f api.ExtractedFields) FieldValue { return formatInstant(f.DueBackAt) }, toInstantKey},
}

// isEqual compares two values as sets.
func (f scoredField) isEqual(a, b FieldValue) bool {
	return slices.Equal(f.listKeys(a), f.listKeys(b))
}

func (f scoredField) listKeys(value FieldValue) []string {
	keys := make([]string, len(value))
	for index, text := range value {
		keys[index] = f.toKey(text)
	}
	slices.Sort(keys)
	return keys
}

// ListKeys returns the keys that the parser gives the candidates for value, which is a value of the field fieldName.
func ListKeys(fieldName string, value FieldValue) []string {
	index := slices.IndexFunc(scoredFields, func(field scoredField) bool { return field.name == fieldName })
	return scoredFields[index].listKeys(value)
}

func formatText[Text ~string](text *Text) FieldValue {
	if text == nil {
		return nil
	}
	return FieldValue{string(*text)}
}

func formatInstant(instant *time.Time) FieldValue {
	if instant == nil {
		return nil
	}
	return FieldValue{instant.Format(time.RFC3339)}
}

func formatFee(cents *int) FieldValue {
	if cents == nil {
		return nil
	}
	return FieldValue{fmt.Sprintf("%d.%02d", *cents/100, *cents%100)}
}

func toInstantKey(text string) string {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return text
	}
	return parser.ToInstantKey(instant)
}

func toFeeKey(text string) string {
	dollars, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return text
	}
	return fmt.Sprintf("%.0f", 100*dollars)
}
