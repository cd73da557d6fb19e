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

// fieldValue is empty for a blank field, and has several elements only for the signers.
type fieldValue []string

// UnmarshalJSON accepts null, a string or an array of strings.
func (v *fieldValue) UnmarshalJSON(encoded []byte) error {
	if encoded[0] == '"' {
		*v = fieldValue{""}
		return json.Unmarshal(encoded, &(*v)[0])
	}
	return json.Unmarshal(encoded, (*[]string)(v))
}

type scoredField struct {
	name     string
	getValue func(api.ExtractedFields) fieldValue
	// toKey returns the form in which two spellings of one value are equal.
	toKey func(string) string
}

var scoredFields = []scoredField{
	{"companyName", func(f api.ExtractedFields) fieldValue { return formatText(f.CompanyName) }, parser.ToCompanyKey},
	{"fileNumber", func(f api.ExtractedFields) fieldValue { return formatText(f.FileNumber) }, parser.ToComparisonKey},
	{"signerNames", func(f api.ExtractedFields) fieldValue { return f.SignerNames }, parser.ToComparisonKey},
	{"address", func(f api.ExtractedFields) fieldValue { return formatText(f.Address) }, parser.ToComparisonKey},
	{"startsAt", func(f api.ExtractedFields) fieldValue { return formatInstant(f.StartsAt) }, toInstantKey},
	{"fee", func(f api.ExtractedFields) fieldValue { return formatFee(f.FeeCents) }, toFeeKey},
	{"docType", func(f api.ExtractedFields) fieldValue { return formatText(f.DocType) }, parser.ToComparisonKey},
	{"dueBackAt", func(f api.ExtractedFields) fieldValue { return formatInstant(f.DueBackAt) }, toInstantKey},
}

// isEqual compares two values as sets.
func (f scoredField) isEqual(a, b fieldValue) bool {
	return slices.Equal(f.listKeys(a), f.listKeys(b))
}

func (f scoredField) listKeys(value fieldValue) []string {
	keys := make([]string, len(value))
	for index, text := range value {
		keys[index] = f.toKey(text)
	}
	slices.Sort(keys)
	return keys
}

func formatText[Text ~string](text *Text) fieldValue {
	if text == nil {
		return nil
	}
	return fieldValue{string(*text)}
}

func formatInstant(instant *time.Time) fieldValue {
	if instant == nil {
		return nil
	}
	return fieldValue{instant.Format(time.RFC3339)}
}

func formatFee(cents *int) fieldValue {
	if cents == nil {
		return nil
	}
	return fieldValue{fmt.Sprintf("%d.%02d", *cents/100, *cents%100)}
}

func toInstantKey(text string) string {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return text
	}
	return instant.UTC().String()
}

func toFeeKey(text string) string {
	dollars, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return text
	}
	return fmt.Sprintf("%.2f", dollars)
}
