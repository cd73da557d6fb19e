package parser

import (
	"cmp"
	"regexp"
	"strings"
	"sync"
)

const (
	maskCharacter = '_'
	// maxContextBytes bounds the text on each side of a value in which its cues are looked up.
	maxContextBytes = 200
	// maxPassageBytes bounds a sentence, because masking each of its values copies it.
	maxPassageBytes = 2000
	// sectionColumnTolerance is how far a label can be indented from its heading.
	sectionColumnTolerance = 12
)

// passage is a labelled value or a sentence, with the values found in it.
type passage struct {
	label label
	text  string
	// wrappedText is text with a wrapMarker in place of each space that was a line break.
	wrappedText string
	// masked is text with each phone, amount, address and dateTime overwritten by maskCharacter.
	masked    string
	phones    []span
	amounts   []amount
	addresses []address
	dateTimes []dateTime

	// These compute their result on first use.
	getOrganizations func() []span
	getTokens        func() []token
	listReadings     func() []*passage

	message *message
	// words are those of the label and the masked text.
	words []string
	// index is the position in the passages of message.
	index          int
	previous, next *passage
	// section is the subject of the heading above, and precedingSubject that of the nearest label or heading above.
	section, precedingSubject subject
	isSubjectLine             bool
	isInSignature             bool
}

// span is a range of bytes in the text of a passage.
type span struct{ start, end int }

func (s span) contains(offset int) bool { return s.start <= offset && offset < s.end }
func (s span) overlaps(other span) bool { return s.start < other.end && other.start < s.end }

var (
	emailPattern       = regexp.MustCompile(`[\w.+-]+@[A-Za-z][\w-]*(?:\.[\w-]+)+`)
	sentenceEndPattern = regexp.MustCompile(`[.!?]+\s+`)
	stateAndZIPPattern = regexp.MustCompile(`^[A-Z]{2} \d{5}\b`)
	titleCasePattern   = regexp.MustCompile(`\p{Lu}\p{Ll}`)
	abbreviations      = newPhraseSet(`mr, mrs, ms, dr, jr, sr, st, ave, blvd, rd, ln, ct, pl, cir, ter, trl, pkwy, hwy, apt, ste,
		bldg, rm, fl, mt, ft, ne, nw, se, sw, no, ref, co, inc, corp, ltd, esq, approx, appt, rev, prof, jan, feb, mar, apr, jun,
		jul, aug, sep, sept, oct, nov, dec, mon, tue, tues, wed, thu, thur, thurs, fri, sat, sun`)
	signOffs = newPhraseSet(`thanks, thank you, thx, many thanks, so much, again, best, regards, kind, warm, warmly, sincerely,
		cheers, respectfully, cordially, very truly yours, yours truly, all the best, talk soon`)
)

func newPassage(label label, text string) *passage {
	if len(text) > maxPassageBytes {
		text = text[:strings.LastIndexAny(text[:maxPassageBytes], " \n")+1]
	}
	if strings.Contains(text, "@") {
		text = emailPattern.ReplaceAllString(text, "")
	}
	joinedText := strings.ReplaceAll(text, wrapMarker, " ")
	p := &passage{label: label, text: joinedText, masked: joinedText, wrappedText: text}
	p.getOrganizations = sync.OnceValue(func() []span { return findOrganizations(p.getCapitalizedText()) })
	p.getTokens, p.listReadings = sync.OnceValue(p.splitTokens), sync.OnceValue(p.buildReadings)
	// Each step masks what it finds, so the unambiguous forms go first: "May 5" is a date, but "12 Sunday Ln" is not.
	var dateTimes []dateTime
	if hasDigit(text) {
		p.phones = p.scanPhones()
		dateTimes = append(p.scanExplicitTimes(), p.scanCalendarDays()...)
		p.amounts = limitValues(p.scanAmounts())
		p.addresses = limitValues(p.scanAddresses())
	}
	dateTimes = append(dateTimes, p.scanInformalDays()...)
	p.dateTimes = limitValues(p.mergeDateTimes(append(dateTimes, p.scanInformalTimes()...)))
	return p
}

// limitValues bounds the values of one kind in a passage, because each is compared with all the others.
func limitValues[Value any](values []Value) []Value {
	const maxValueCount = 8
	return takeFirst(values, maxValueCount)
}

// buildReadings returns p and, if it has joined lines, p with those lines apart. Spans are the same in both.
func (p *passage) buildReadings() []*passage {
	if !strings.Contains(p.wrappedText, wrapMarker) {
		return []*passage{p}
	}
	return []*passage{p, newPassage(p.label, strings.ReplaceAll(p.wrappedText, wrapMarker, "\n"))}
}

func (p *passage) maskSpan(s span) {
	p.masked = p.masked[:s.start] + strings.Repeat(string(maskCharacter), s.end-s.start) + p.masked[s.end:]
}

func (p *passage) getTextBefore(s span) string {
	return p.masked[max(0, s.start-maxContextBytes):s.start]
}

// getPrefix returns the label and the text before s.
func (p *passage) getPrefix(s span) string {
	return p.label.text + " " + p.getTextBefore(s)
}

func (p *passage) getTextAfter(s span) string {
	return p.masked[s.end:min(len(p.masked), s.end+maxContextBytes)]
}

// getCapitalizedText returns the masked text, with every word capitalized on each line that has no capitals for names.
func (p *passage) getCapitalizedText() string {
	lines := strings.Split(p.masked, "\n")
	for index, line := range lines {
		if titleCasePattern.MatchString(line) || line == strings.ToUpper(line) {
			continue
		}
		if capitalized := restoreCase(strings.ToLower(line)); len(capitalized) == len(line) {
			lines[index] = capitalized
		}
	}
	return strings.Join(lines, "\n")
}

func (p *passage) getSubject() subject {
	return cmp.Or(p.label.subject, p.section)
}

// fillsLine reports whether s is the only text on its line.
func (p *passage) fillsLine(s span) bool {
	return isWordless(getLastLine(p.getTextBefore(s))) && isWordless(getFirstLine(p.getTextAfter(s)))
}
