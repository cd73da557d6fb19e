package parser

import (
	"html"
	"regexp"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// lineRule replaces a pattern in each line that has the substring trigger, which is much faster to find.
type lineRule struct {
	trigger     string
	pattern     *regexp.Regexp
	replacement string
}

var (
	lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n", "\u0085", "\n", "\v", "\n")
	markupRules = []lineRule{
		{"://", regexp.MustCompile(`https?://\S+`), ""},
		{".com/", regexp.MustCompile(`[\w.-]+\.com/\S*`), ""},
		// A value that is struck out no longer applies.
		{"~", regexp.MustCompile(`~~[^~]+~~`), ""},
		{"*", regexp.MustCompile(`(\w)\*(\w)`), "$1|$2"},
	}
	typography = strings.NewReplacer(
		"‘", "'", "’", "'", "ʼ", "'", "`", "'", "“", "", "”", "", `"`, "",
		"‐", "-", "−", "-", "–", "-", " — ", " - ", "—", " - ", " -- ", " - ", "->", "→", `\,`, ",",
		"·", "|", "•", "|", "│", "|", "*", "", "(s)", "s", "(S)", "S", "_", " ",
	)
	separatorRules = []lineRule{
		// An arrow follows either a label or an old value.
		{"→", regexp.MustCompile(`^([\pL ]+?) *→`), "$1:"},
		{"→", regexp.MustCompile(`→`), "changed to"},
		{"$  ", regexp.MustCompile(`\$  +`), "$$"},
		{".", regexp.MustCompile(`\.(?: ?\.){3,} ?(:?)`), "$1   "},
		// OCR can add a space to a time, and drop the one before a ZIP code.
		{" :", regexp.MustCompile(`(\d) : ?(\d\d ?[APap]\.?[Mm])`), "$1:$2"},
		{": ", regexp.MustCompile(`(\d): (\d\d ?[APap]\.?[Mm])`), "$1:$2"},
		{",", regexp.MustCompile(`, ?([A-Z]{2})(\d{5})$`), ", $1 $2"},
	}
	uncheckedOptionPattern = regexp.MustCompile(`(?:\[ ?\]|\( \)|[☐□]) ?\pL[\pL/-]*(?: [\pL/-]+)*`)

	// misreadNumberPattern matches an amount, a time, a date or a ZIP code in which OCR can have read digits as letters.
	misreadNumberPattern = regexp.MustCompile(
		`^(?:\$[\dOolIS,.]+|[\dOolI]{1,2}:[\dOolIS]{2}(?i:[ap]m)?|[\dOlI]{1,2}/[\dOlIS]{1,2}(?:/[\dOlI]{2,4})?|[\dOl]{3,5})[,.]?$`)
	misreadDigits = strings.NewReplacer("O", "0", "o", "0", "l", "1", "I", "1", "S", "5")
	// misreadCodePattern matches a file number in whose capitals OCR has read "I" as "l".
	misreadCodePattern = regexp.MustCompile(`^(?:[A-Z]+l[A-Z]*|l[A-Z]+)-\d`)
	// misreadWordPattern matches a word in which OCR has read one letter as a digit.
	misreadWordPattern = regexp.MustCompile(`^(?:\pL\p{Ll}*[01]\p{Ll}{2,}|\pL\p{Ll}{2,}[01]\p{Ll}+)[,.:]?$`)
	misreadLetters     = strings.NewReplacer("0", "o", "1", "l")
	// misreadPronounPattern matches the pronoun "I" that OCR has read as a vertical bar.
	misreadPronounPattern = regexp.MustCompile(`\|(\s+(?:am|can|have|need|was|will|would)\b)`)

	tokenPattern     = regexp.MustCompile(`\S+`)
	letterRunPattern = regexp.MustCompile(`[\pL\d]+(?:'[sS]\b)?`)
	uppercaseWords   = newPhraseSet(`llc, llp, pllc, pc, lp, usa, ii, iii, iv, ne, nw, se, sw, fm, us, cr`)
)

// normalizeText reduces the many spellings of spaces, quotes, dashes and bullets to one each, and drops links and emoji.
func normalizeText(text string) string {
	lines := strings.Split(lineEndings.Replace(norm.NFKC.String(html.UnescapeString(strings.ToValidUTF8(text, "")))), "\n")
	for index, line := range lines {
		lines[index] = normalizeLine(line)
	}
	return misreadPronounPattern.ReplaceAllString(strings.Join(lines, "\n"), "I$1")
}

func normalizeLine(line string) string {
	line = typography.Replace(applyLineRules(markupRules, strings.Map(removeControl, line)))
	if strings.ContainsAny(line, "[☐□") || strings.Contains(line, "( )") {
		line = uncheckedOptionPattern.ReplaceAllStringFunc(line, removeUncheckedOption)
	}
	line = applyLineRules(separatorRules, strings.Map(removeSymbol, line))
	// A repair keeps the length of its token.
	repaired := []byte(line)
	for _, token := range findRuns(line, isNotSpace, isNotSpace) {
		copy(repaired[token.start:], repairMisreadToken(line[token.start:token.end]))
	}
	return string(repaired)
}

func applyLineRules(rules []lineRule, line string) string {
	for _, rule := range rules {
		if strings.Contains(line, rule.trigger) {
			line = rule.pattern.ReplaceAllString(line, rule.replacement)
		}
	}
	return line
}

func removeControl(r rune) rune {
	if (r < ' ' || r > '~') && !unicode.IsSpace(r) && unicode.In(r, unicode.C, unicode.Variation_Selector) {
		return -1
	}
	return r
}

func removeSymbol(r rune) rune {
	if r > '~' && unicode.Is(unicode.So, r) {
		return -1
	}
	return r
}

// removeUncheckedOption keeps the longer text of an item on a to-do list.
func removeUncheckedOption(option string) string {
	const maxOptionWordCount = 3
	if len(strings.Fields(strings.TrimLeft(option, "[]()☐□ "))) > maxOptionWordCount {
		return option
	}
	return "  "
}

func repairMisreadToken(token string) string {
	switch {
	case !hasDigit(token):
		return token
	case misreadNumberPattern.MatchString(token):
		return misreadDigits.Replace(token)
	case misreadCodePattern.MatchString(token):
		return strings.Replace(token, "l", "I", 1)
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

// ToInstantKey returns the form in which one instant is equal in every zone. Keys sort in the order of time.
func ToInstantKey(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}
