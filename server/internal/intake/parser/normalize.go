package parser

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	typography = strings.NewReplacer(
		"\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n", "\u0085", "\n", "\v", "\n",
		"‘", "'", "’", "'", "ʼ", "'", "`", "'", "“", "", "”", "", `"`, "",
		"‐", "-", "−", "-", "–", "-", " — ", " - ", "—", " - ", " -- ", " - ", "→", "changed to", "->", "changed to",
		"·", "|", "•", "|", "│", "|", "*", "", "(s)", "s", "(S)", "S", "_", " ",
	)
	linkPattern            = regexp.MustCompile(`https?://\S+`)
	uncheckedOptionPattern = regexp.MustCompile(`(?:\[ ?\]|\( \)|[☐□]) ?\pL[\pL/-]*(?: [\pL/-]+)*`)
	spacedDollarPattern    = regexp.MustCompile(`\$  +`)
	dotLeaderPattern       = regexp.MustCompile(`\.(?: ?\.){3,}`)
	listMarkerPattern      = regexp.MustCompile(`^ *(?:[-+o] |\d{1,2}[.)] )`)
	// misreadNumberPattern matches an amount, a time, a date or a ZIP code in which OCR can have read digits as letters.
	misreadNumberPattern = regexp.MustCompile(
		`^(?:\$[\dOolIS,.]+|[\dOolI]{1,2}:[\dOolIS]{2}(?i:[ap]m)?|[\dOlI]{1,2}/[\dOlIS]{1,2}(?:/[\dOlI]{2,4})?|[\dOl]{3,5})[,.]?$`)
	misreadDigits = strings.NewReplacer("O", "0", "o", "0", "l", "1", "I", "1", "S", "5")
	// misreadWordPattern matches a word in which OCR has read one letter as a digit.
	misreadWordPattern = regexp.MustCompile(`^\pL\p{Ll}*[01]\p{Ll}{2,}[,.:]?$|^\pL\p{Ll}{2,}[01]\p{Ll}+[,.:]?$`)
	// misreadPronounPattern matches the pronoun "I" that OCR has read as a vertical bar.
	misreadPronounPattern = regexp.MustCompile(`\|(\s+(?:am|can|have|need|was|will|would)\b)`)
	// splitTimePattern and joinedZIPPattern match a space that OCR has added or dropped.
	splitTimePattern = regexp.MustCompile(`(\d)(?: : ?|: )(\d\d ?[APap]\.?[Mm])`)
	joinedZIPPattern = regexp.MustCompile(`(, ?[A-Z]{2})(\d{5}(?:\n|$))`)
	misreadLetters   = strings.NewReplacer("0", "o", "1", "l")
	tokenPattern     = regexp.MustCompile(`\S+`)
	letterRunPattern = regexp.MustCompile(`[\pL\d]+(?:'[sS]\b)?`)
	uppercaseWords   = newPhraseSet(`llc, llp, pllc, pc, lp, usa, ii, iii, iv, ne, nw, se, sw, fm, us, cr`)
)

// normalizeText reduces the many spellings of spaces, quotes, dashes and bullets to one each, and drops links and emoji.
func normalizeText(text string) string {
	text = typography.Replace(norm.NFKC.String(strings.ToValidUTF8(text, "")))
	text = spacedDollarPattern.ReplaceAllString(uncheckedOptionPattern.ReplaceAllString(text, "  "), "$$")
	text = strings.Map(func(r rune) rune {
		if !unicode.IsSpace(r) && unicode.In(r, unicode.C, unicode.So, unicode.Variation_Selector) {
			return -1
		}
		return r
	}, text)
	text = dotLeaderPattern.ReplaceAllString(linkPattern.ReplaceAllString(text, ""), "   ")
	text = joinedZIPPattern.ReplaceAllString(splitTimePattern.ReplaceAllString(text, "$1:$2"), "$1 $2")
	text = misreadPronounPattern.ReplaceAllString(text, "I$1")
	return tokenPattern.ReplaceAllStringFunc(text, repairMisreadToken)
}

func repairMisreadToken(token string) string {
	switch {
	case !hasDigit(token):
		return token
	case misreadNumberPattern.MatchString(token):
		return misreadDigits.Replace(token)
	case misreadWordPattern.MatchString(token):
		return misreadLetters.Replace(token)
	default:
		return token
	}
}

// restoreCase capitalizes each word of text that was written in one case throughout. Mixed case is kept.
func restoreCase(text string) string {
	if text != strings.ToUpper(text) && text != strings.ToLower(text) {
		return text
	}
	return letterRunPattern.ReplaceAllStringFunc(text, func(word string) string {
		if uppercaseWords.matchesAll(word) || hasDigit(word) && !ordinalPattern.MatchString(word) {
			return strings.ToUpper(word)
		}
		letters := []rune(strings.ToLower(word))
		letters[0] = unicode.ToUpper(letters[0])
		if len(letters) > 3 && string(letters[:2]) == "Mc" {
			letters[2] = unicode.ToUpper(letters[2])
		}
		return string(letters)
	})
}

// ToComparisonKey returns the letters and digits of text in lowercase, without accents.
func ToComparisonKey(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, norm.NFKD.String(text))
}
