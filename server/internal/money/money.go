// Package money formats amounts for text that users read.
package money

import (
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// Format returns cents as US dollars, such as "$1,250.00".
func Format(cents int64) string {
	if cents < 0 {
		return "-" + Format(-cents)
	}
	return message.NewPrinter(language.AmericanEnglish).Sprintf("$%d.%02d", cents/100, cents%100)
}
