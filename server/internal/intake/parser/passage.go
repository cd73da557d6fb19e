package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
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
	// masked is text with each phone, amount, address and dateTime overwritten by maskCharacter.
	masked    string
	phones    []span
	amounts   []amount
	addresses []address
	dateTimes []dateTime

	message  *message
	previous *passage
	// section is the subject of the heading above, and precedingSubject that of the nearest label or heading above.
	section, precedingSubject subject
	isSubjectLine             bool
	isInSignature             bool
}

// span is a range of bytes in the text of a passage.
type span struct{ start, end int }

var (
	emailPattern       = regexp.MustCompile(`[\w.+-]+@[A-Za-z][\w-]*(?:\.[\w-]+)+`)
	sentenceEndPattern = regexp.MustCompile(`[.!?]+\s+`)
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
	p := &passage{label: label, text: text, masked: text}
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
	return values[:min(len(values), maxValueCount)]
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

// getCapitalizedText returns the masked text, with every word capitalized if the writer used no capitals for names.
func (p *passage) getCapitalizedText() string {
	if p.masked != strings.ToLower(p.masked) {
		return p.masked
	}
	if capitalized := restoreCase(p.masked); len(capitalized) == len(p.masked) {
		return capitalized
	}
	return p.masked
}

func (p *passage) getSubject() subject {
	return cmp.Or(p.label.subject, p.section)
}

// fillsLine reports whether s is the only text on its line.
func (p *passage) fillsLine(s span) bool {
	return isWordless(getLastLine(p.getTextBefore(s))) && isWordless(getFirstLine(p.getTextAfter(s)))
}

// splitPassages returns the passages of the body of m, followed by those of its subject line.
func splitPassages(m *message) []*passage {
	passages := buildPassages(mergeEntries(pairLabels(splitRows(m.lines))))
	if m.subject != "" {
		subjectLine := newPassage(label{}, m.subject)
		subjectLine.isSubjectLine = true
		passages = append(passages, subjectLine)
	}
	for _, p := range passages {
		p.message = m
	}
	return passages
}

// mergeEntries joins adjacent unlabelled lines into a paragraph, and the parts of an address or a name into one value.
func mergeEntries(entries []entry) []entry {
	var merged []entry
	for _, current := range entries {
		if len(merged) == 0 {
			merged = append(merged, current)
			continue
		}
		previous := &merged[len(merged)-1]
		switch {
		case current.label.text == "" && previous.label.text == "" && !current.followsBlankLine:
			previous.value += "\n" + current.value
		case current.label.attribute == addressPartAttribute && (hasDigit(previous.value) || previous.label.attribute == addressPartAttribute):
			if unitWords.matchesAll(current.label.text) && current.value != "" && !unitWords.matchesStart(current.value) {
				current.value = restoreCase(splitWords(current.label.text)[0]) + " " + current.value
			}
			previous.value += "\n" + current.value
		case strings.Contains(previous.label.text, "first name") && laterNameParts.occursIn(current.label.text):
			previous.value += " " + current.value
		default:
			merged = append(merged, current)
		}
	}
	return merged
}

var laterNameParts = newPhraseSet(`middle name, last name`)

func buildPassages(entries []entry) []*passage {
	var passages []*passage
	var previous *passage
	isInSignature := false
	for index, current := range entries {
		for sentenceIndex, sentence := range splitSentences(current.value) {
			sentenceLabel := current.label
			// A label covers its first sentence, and notes are read as prose. Return instructions keep their label throughout.
			if (sentenceIndex > 0 || current.label.attribute == noteAttribute) && current.label.subject != returnSubject {
				sentenceLabel = label{}
			}
			p := newPassage(sentenceLabel, sentence)
			if sentenceLabel.text != "" {
				p.section, p.precedingSubject = findSubjectsAbove(entries[:index], current.column)
			}
			isInSignature = signOffs.matchesAll(getFirstLine(sentence)) || isInSignature && !isSentenceLike(sentence) && p.label.subject == noSubject
			p.previous, p.isInSignature = previous, isInSignature
			passages, previous = append(passages, p), p
		}
	}
	return passages
}

// findSubjectsAbove returns the subject of the nearest entry in column that has one. It is a section if that is a heading.
func findSubjectsAbove(entries []entry, column int) (section, precedingSubject subject) {
	const maxEntryCount = 16
	for _, above := range slices.Backward(entries[max(0, len(entries)-maxEntryCount):]) {
		isInColumn := getDistance(above.column, column) <= sectionColumnTolerance
		switch {
		case !isInColumn:
			precedingSubject = cmp.Or(precedingSubject, above.label.subject)
		case above.value == "" && above.label.attribute != phoneAttribute && above.label.attribute != otherAttribute:
			return above.label.subject, above.label.subject
		case above.label.subject != noSubject || above.label.text == "":
			if column > sectionColumnTolerance && entries[len(entries)-1].label.subject == signerSubject {
				return noSubject, signerSubject
			}
			return noSubject, above.label.subject
		}
	}
	return noSubject, precedingSubject
}

func splitSentences(text string) []string {
	var sentences []string
	start := 0
	for _, match := range sentenceEndPattern.FindAllStringIndex(text, -1) {
		before := text[start:match[0]]
		lastWord := before[strings.LastIndexAny(before, " \n.(")+1:]
		nextWord := tokenPattern.FindString(text[match[1]:])
		isInitial := len(lastWord) == 1 && !hasDigit(lastWord)
		isAbbreviation := text[match[0]] == '.' && (isInitial || abbreviations.matchesAll(lastWord))
		if !isAbbreviation || isCapitalized(nextWord) && sentenceOpeners.matchesAll(nextWord) {
			sentences = append(sentences, strings.TrimSpace(text[start:match[1]]))
			start = match[1]
		}
	}
	if start < len(text) {
		sentences = append(sentences, text[start:])
	}
	return sentences
}
