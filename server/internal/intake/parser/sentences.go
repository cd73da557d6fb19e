package parser

import (
	"cmp"
	"slices"
	"strings"

	"github.com/sourcegraph/conc/iter"
)

// splitPassages returns the passages of the body of m, followed by those of its subject line.
func splitPassages(m *message) []*passage {
	passages := buildPassages(mergeEntries(pairLabels(splitRows(separateSidebar(m.lines)))))
	if m.subject != "" {
		subjectLine := newPassage(label{}, m.subject)
		subjectLine.isSubjectLine = true
		passages = append(passages, subjectLine)
	}
	for index, p := range passages {
		p.message, p.index, p.words = m, index, splitWords(p.label.text+" "+p.masked)
		for dateTimeIndex := range p.dateTimes {
			p.dateTimes[dateTimeIndex].role = p.classifyDateTime(dateTimeIndex)
		}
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
		case current.label.text == "" && previous.label.text == "" && (!current.followsBlankLine || isCityLine(current.value)):
			previous.value += "\n" + current.value
		case current.label.attribute == addressPartAttribute && (hasDigit(previous.value) || previous.label.attribute == addressPartAttribute):
			if unitWords.matchesAll(current.label.text) && current.value != "" && !unitWords.matchesStart(current.value) {
				current.value = restoreCase(splitWords(current.label.text)[0]) + " " + current.value
			}
			previous.value += "\n" + current.value
		case givenNameLabels.matchesEnd(previous.label.text) && laterNameLabels.matchesEnd(current.label.text):
			previous.value += " " + current.value
		case laterNameLabels.matchesEnd(previous.label.text) && givenNameLabels.matchesEnd(current.label.text):
			previous.value = current.value + " " + previous.value
		default:
			merged = append(merged, current)
		}
	}
	return merged
}

var (
	givenNameLabels = newPhraseSet(`first name, given name, first`)
	laterNameLabels = newPhraseSet(`middle name, middle initial, middle, last name, last, surname, family name, suffix`)
)

// sentence is a part of the value of entries[entryIndex].
type sentence struct {
	label      label
	text       string
	entryIndex int
}

func buildPassages(entries []entry) []*passage {
	sentences := listSentences(entries)
	passages := iter.Map(sentences, func(s *sentence) *passage { return newPassage(s.label, s.text) })
	isInSignature := false
	for index, p := range passages {
		if entryIndex := sentences[index].entryIndex; p.label.text != "" {
			p.section, p.precedingSubject = findSubjectsAbove(entries[:entryIndex], entries[entryIndex].column)
		}
		isInSignature = signOffs.matchesAll(getFirstLine(p.text)) || isInSignature && !isSentenceLike(p.text) && p.label.subject == noSubject
		p.isInSignature = isInSignature
		if index > 0 {
			p.previous, passages[index-1].next = passages[index-1], p
		}
	}
	return passages
}

func listSentences(entries []entry) []sentence {
	var sentences []sentence
	for entryIndex, current := range entries {
		for index, text := range splitSentences(current.value) {
			sentenceLabel := current.label
			// A label covers its first sentence, and notes are read as prose. Return instructions keep their label throughout.
			if (index > 0 || current.label.attribute == noteAttribute) && current.label.subject != returnSubject {
				sentenceLabel = label{}
			}
			sentences = append(sentences, sentence{sentenceLabel, text, entryIndex})
		}
	}
	return sentences
}

// findSubjectsAbove returns the subject of the nearest entry in column that has one. It is a section if that is a heading.
func findSubjectsAbove(entries []entry, column int) (section, precedingSubject subject) {
	const maxEntryCount = 16
	for _, above := range slices.Backward(takeLast(entries, maxEntryCount)) {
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
		lastWord := before[strings.LastIndexAny(before, " \n.("+wrapMarker)+1:]
		nextWord := tokenPattern.FindString(text[match[1]:])
		isInitial := len(lastWord) == 1 && !hasDigit(lastWord)
		isAbbreviation := text[match[0]] == '.' && (isInitial || abbreviations.matchesAll(lastWord))
		// OCR can read the comma after a city as a period.
		precedesState := stateAndZIPPattern.MatchString(text[match[1]:])
		if !isAbbreviation && !precedesState || isCapitalized(nextWord) && sentenceOpeners.matchesAll(nextWord) {
			sentences = append(sentences, strings.TrimSpace(text[start:match[1]]))
			start = match[1]
		}
	}
	// A heading has no value, and is one empty sentence.
	if start < len(text) || text == "" {
		sentences = append(sentences, text[start:])
	}
	return sentences
}
