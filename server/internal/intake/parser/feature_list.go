package parser

import (
	"slices"
	"strconv"
)

// featureList is the evidence for a candidate. A feature is a name, or a name and a value, as in "label=borrower".
type featureList []string

func (f *featureList) add(name, value string) {
	*f = append(*f, name+"="+value)
}

func (f *featureList) addIf(condition bool, name string) {
	if condition {
		*f = append(*f, name)
	}
}

// addCount gives all counts from maxCount on one feature.
func (f *featureList) addCount(name string, count, maxCount int) {
	f.add(name, strconv.Itoa(min(count, maxCount)))
}

func (f *featureList) addWords(name string, tokens []token) {
	for _, current := range tokens {
		f.add(name, current.word)
	}
	f.addTopics(name, tokens)
}

func (f *featureList) addTopics(name string, tokens []token) {
	var topics []string
	for _, current := range tokens {
		for _, topic := range current.topics {
			if !slices.Contains(topics, topic) {
				topics = append(topics, topic)
				f.add("topic "+name, topic)
			}
		}
	}
}

// addPrefixed adds other under separate weights.
func (f *featureList) addPrefixed(prefix string, other featureList) {
	for _, feature := range other {
		*f = append(*f, prefix+" "+feature)
	}
}

func (f featureList) removeDuplicates() featureList {
	slices.Sort(f)
	return slices.Compact(f)
}
