package parser

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

// nameRun is a sequence of capitalized words that can be a name or a part of one.
type nameRun struct {
	span
	words        []string
	suffix       string
	hasHonorific bool
	// followsComma is true when only a comma separates the run from the one before it.
	followsComma       bool
	followsConjunction bool
}

// nameList is one or more people named together, such as "Walter and Ines Prendergast".
type nameList struct {
	span
	runs []nameRun
	// isFamily is true when the first run is a plural surname, as in "the Okafors, Ada and Emeka".
	isFamily bool
	// opensSentence is true when the first run can be a greeting, as in "Dana, Ada Okafor will see you".
	opensSentence bool
}

// fullName is one person of a nameList. text can have a surname from outside its span.
type fullName struct {
	span
	text string
}

const (
	maxNameWordCount = 6
	spouseList       = `wife, husband, spouse, partner, fiance, fiancee`
	relativeList     = `mother, father, mom, dad, parents, grandmother, grandfather, grandma, grandpa, aunt, uncle, sister, brother,
		son, daughter, niece, nephew, grandson, granddaughter, cousin, in law, friend, neighbor`
)

var (
	nameWordPattern     = regexp.MustCompile(`[\pL\d_][\pL\d_'-]*\.?`)
	greetingPattern     = regexp.MustCompile(`^\p{Lu}\p{Ll}+, (?:\p{Lu}[\pL.'-]* ){2,}\p{Ll}`)
	pluralSuffixPattern = regexp.MustCompile(`(?:([sxz]|[cs]h)e)?s$`)
	honorifics          = newPhraseSet(`mr, mrs, ms, miss, mx, dr, rev, prof, hon, sgt, ssgt, msgt, tsgt, ssg, sfc, cpl, capt, maj, col, lt, cdr,
		mme, herr, frau, sra, mister, doctor, professor, reverend, pastor, rabbi, deacon, judge, honorable, sergeant, captain, colonel, lieutenant`)
	nameSuffixes   = newPhraseSet(`jr, sr, ii, iii, iv`)
	nameParticles  = newPhraseSet(`de, del, della, la, los, da, dos, di, du, van, von, der, den, bin, ibn, al, el, st`)
	listConnectors = newPhraseSet(spouseList, relativeList, `and, n, y, his, her, their, plus, along with, together with, co borrower,
		co signer, non borrowing`)
	listConjunction = newPhraseSet(`and, n, y, plus, with`)
	// venueWords end the name of a venue or a legal entity.
	venueWords = newPhraseSet(`hospital, medical, center, centre, rehab, rehabilitation, hospice, clinic, care, living, nursing,
		manor, village, library, cafe, coffee, starbucks, panera, bakery, diner, restaurant, hotel, inn, suites, apartments, towers,
		plaza, mall, school, university, jail, facility, airport, trust, family, revocable, estate, estates, county, room, building,
		store, community, health, homes, retirement`)
)

// findNameLists returns the runs of capitalized words in text, grouped where commas and "and" join them.
func findNameLists(text string) []nameList {
	var lists []nameList
	for _, run := range findNameRuns(text) {
		if len(lists) > 0 {
			list := &lists[len(lists)-1]
			gap := strings.Trim(parenthesisPattern.ReplaceAllString(text[list.end:run.start], ""), " ")
			isJoined := gap == "," || gap == "/" || gap == ";" || gap == "(" && (list.isFamily || list.startsWithTitledSurname()) ||
				listConjunction.occursIn(gap) && listConnectors.matchesAll(gap)
			if isJoined && !absencePhrases.occursIn(text[list.end:run.start]) {
				run.followsComma, run.followsConjunction = gap == ",", listConjunction.occursIn(gap)
				list.runs, list.end = append(list.runs, run), run.end
				continue
			}
		}
		lists = append(lists, nameList{run.span, []nameRun{run}, isFamilyName(text, run), run.start == 0 && greetingPattern.MatchString(text)})
	}
	return lists
}

func isFamilyName(text string, run nameRun) bool {
	return len(run.words) == 1 && strings.HasSuffix(run.words[0], "s") && strings.HasSuffix(strings.ToLower(text[:run.start]), "the ")
}

func findNameRuns(text string) []nameRun {
	var runs []nameRun
	var run nameRun
	endRun := func() {
		for len(run.words) > 0 && startsInLowercase(run.words[len(run.words)-1]) {
			run.words = run.words[:len(run.words)-1]
		}
		// A role or a verb that opens a sentence, as in "Guest Ada Okafor".
		if countFullWords(run.words) > 2 && isOnlyOrdinaryWord(run.words[0]) && !run.hasHonorific {
			run.start, run.words = run.start+len(run.words[0])+len(" "), run.words[1:]
		}
		if countFullWords(run.words) > 0 && len(run.words) <= maxNameWordCount {
			runs = append(runs, run)
		}
		run = nameRun{}
	}
	for _, bounds := range nameWordPattern.FindAllStringIndex(text, -1) {
		word, gap := text[bounds[0]:bounds[1]], text[run.end:bounds[0]]
		if len(run.words) > 0 && nameSuffixes.matchesAll(word) && (gap == " " || gap == ", ") {
			run.suffix, run.end = word, bounds[1]
			continue
		}
		if gap != " " || run.suffix != "" {
			endRun()
		}
		if run.end == 0 {
			run.start = bounds[0]
		}
		switch {
		case honorifics.matchesAll(word):
			endRun()
			run = nameRun{span: span{bounds[0], bounds[1]}, hasHonorific: true}
		case isCapitalized(word) && (venueWords.matchesAll(word) || organizationWords.matchesAll(word) && !activityWords.matchesAll(word)):
			run = nameRun{}
		case isNameWord(word) || len(run.words) > 0 && nameParticles.matchesAll(word) ||
			countFullWords(run.words) == 1 && (canBeSurname(word) || canBeMiddleName(word, text[bounds[1]:])):
			isPossessive := strings.HasSuffix(word, "'s")
			if !isInitial(word) && !nameParticles.matchesAll(word) {
				word = strings.TrimSuffix(strings.TrimRight(word, ".-'"), "'s")
			}
			run.words, run.end = append(run.words, word), bounds[0]+len(word)
			if isPossessive {
				endRun()
			}
		default:
			endRun()
		}
	}
	endRun()
	return runs
}

func isNameWord(word string) bool {
	return isCapitalized(word) && !hasDigit(word) && (isInitial(word) || !isCommonWord(word) || nameHomographs.matchesAll(word))
}

// canBeSurname accepts an everyday word after a given name, as in "Amy Good".
func canBeSurname(word string) bool {
	return isTitleCaseNoun(word) && !hasDigit(word) && !labelVocabulary.matchesAll(word) && classifyDocumentType(word) == ""
}

// canBeMiddleName accepts an everyday word between two name words, as in "Ansel Old Coyote". after is the text that follows it.
func canBeMiddleName(word, after string) bool {
	nextWord := nameWordPattern.FindString(after)
	parsed, _ := parseLabel(word)
	return isCapitalized(word) && !hasDigit(word) && !addressStopWords.matchesAll(word) && !listConnectors.matchesAll(word) &&
		parsed.subject != signerSubject && classifyDocumentType(word) == "" && strings.HasPrefix(after, " "+nextWord) && isNameWord(nextWord)
}

func isInitial(word string) bool {
	return utf8.RuneCountInString(strings.TrimSuffix(word, ".")) == 1
}

func countFullWords(words []string) int {
	count := 0
	for index, word := range words {
		isParticle := nameParticles.matchesAll(word) && index < len(words)-1 && (index > 0 || !givenNameParticles.matchesAll(word))
		count += countTrue(!isInitial(word) && !isParticle)
	}
	return count
}

var givenNameParticles = newPhraseSet(`al`)

// isProperName reports whether text consists of name words alone.
func isProperName(text string) bool {
	text = strings.Trim(text, " ,")
	lists := findNameLists(text)
	return len(lists) == 1 && lists[0].start == 0 && isWordless(text[lists[0].end:])
}

// listFullNames returns each person of l with the given name first, and repeats a surname that is shared.
func (l nameList) listFullNames() []fullName {
	var names []fullName
	var sharedSurname []string
	for index := 0; index < len(l.runs); index++ {
		run := l.runs[index]
		words, suffix := run.words, run.suffix
		switch {
		case index == 0 && l.opensSentence && len(l.runs) == 2:
			continue
		case index == 0 && l.isFamily && !slices.ContainsFunc(l.runs, nameRun.isFullName):
			sharedSurname = []string{pluralSuffixPattern.ReplaceAllString(run.words[0], "$1")}
			continue
		case index == 0 && l.startsWithTitledSurname() && !slices.ContainsFunc(l.runs, nameRun.isFullName):
			sharedSurname = run.words
			continue
		case l.isSurnameFirst(index):
			index++
			sharedSurname = run.words
			words, suffix = slices.Concat(l.runs[index].words, run.words), suffix+l.runs[index].suffix
		case run.isFullName():
		case sharedSurname != nil:
			words = slices.Concat(words, sharedSurname)
		case run.hasHonorific || l.findSharedSurname(index) == nil || isOnlyOrdinaryWord(run.words[0]),
			!run.followsConjunction && !slices.ContainsFunc(l.runs[index:], nameRun.isFullName):
			continue
		default:
			words = slices.Concat(words, l.findSharedSurname(index))
		}
		names = append(names, fullName{span{run.start, l.runs[index].end}, restoreCase(strings.TrimSpace(strings.Join(words, " ") + " " + suffix))})
	}
	return names
}

// startsWithTitledSurname reports whether l starts like "Mr. and Mrs. Okafor (Ada and Emeka)".
func (l nameList) startsWithTitledSurname() bool {
	return l.runs[0].hasHonorific && len(l.runs[0].words) == 1
}

func (r nameRun) isFullName() bool {
	return countFullWords(r.words) > 1 || len(r.words) > 1 && !isInitial(r.words[len(r.words)-1])
}

// isSurnameFirst reports whether the runs at index and after it are one name written as "Last, First".
func (l nameList) isSurnameFirst(index int) bool {
	if index+1 >= len(l.runs) || !l.runs[index+1].followsComma || l.runs[index+1].hasHonorific ||
		slices.ContainsFunc(l.runs[index+1].words, isOnlyOrdinaryWord) {
		return false
	}
	surnameWordCount, givenWordCount := countFullWords(l.runs[index].words), countFullWords(l.runs[index+1].words)
	rest := l.runs[index+2:]
	// In "Tom, Ann and Bob Smith" the surname is still to come.
	endsInSharedSurname := givenWordCount == 1 && len(rest) == 1 && !rest[0].followsComma && countFullWords(rest[0].words) > 1
	// After two words, a single word is more often a credential or a city than the given name of "Garcia Lopez, Maria".
	isUppercase := func(run nameRun) bool { return run.words[0] == strings.ToUpper(run.words[0]) }
	isCompoundSurname := givenWordCount == 1 && (isUppercase(l.runs[index]) || l.runs[index].start == 0 && !isUppercase(l.runs[index+1]))
	return (surnameWordCount == 1 || isCompoundSurname) && !endsInSharedSurname
}

// findSharedSurname returns the surname of the nearest full name after index, or else before it.
func (l nameList) findSharedSurname(index int) []string {
	preceding := slices.Clone(l.runs[:index])
	slices.Reverse(preceding)
	for _, run := range slices.Concat(l.runs[index+1:], preceding) {
		if run.isFullName() {
			start := len(run.words) - 1
			for start > 1 && nameParticles.matchesAll(run.words[start-1]) {
				start--
			}
			return run.words[start:]
		}
	}
	return nil
}

// containsPerson reports whether text has both the first and the last word of name.
func containsPerson(text, name string) bool {
	words, nameWords := splitWords(text), splitWords(name)
	return len(nameWords) > 1 && slices.Contains(words, nameWords[0]) && slices.Contains(words, nameWords[len(nameWords)-1])
}

// isSamePerson reports whether text is name, perhaps with a middle name or in another order, or the given name alone.
func isSamePerson(text, name string) bool {
	words, nameWords := splitWords(text), splitWords(name)
	return containsPerson(text, name) || len(words) == 1 && len(nameWords) > 0 && words[0] == nameWords[0]
}
