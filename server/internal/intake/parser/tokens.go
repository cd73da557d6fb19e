package parser

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// token is a word, a punctuation mark or a masked value of a passage.
type token struct {
	span
	// word is in lowercase. For a number or a masked value it is the kind, such as "<amount>".
	word string
	// shape is "<name>" for a word that can be a proper name, and otherwise equal to word.
	shape string
	// topics are those of the phrases that include the token.
	topics []string
}

func newMarkerToken(marker string) token {
	return token{word: marker, shape: marker}
}

// splitTokens returns the tokens of the label and the text of p. Those of the label have an empty span.
func (p *passage) splitTokens() []token {
	tokens := append(make([]token, 0, 4+len(p.masked)/4), newMarkerToken("<start>"))
	for _, word := range splitWords(p.label.text) {
		tokens = append(tokens, newMarkerToken(word))
	}
	if p.label.text != "" {
		tokens = append(tokens, newMarkerToken(":"))
	}
	for start := 0; start < len(p.masked); {
		current := p.readToken(start)
		if current.word != " " {
			tokens = append(tokens, current)
		}
		start = current.end
	}
	assignTopics(tokens)
	return tokens
}

func (p *passage) readToken(start int) token {
	rest := p.masked[start:]
	text := rest[:len(rest)-len(strings.TrimLeftFunc(rest, isWordCharacter))]
	if text == "" {
		_, size := utf8.DecodeRuneInString(rest)
		text = rest[:size]
	}
	result := newMarkerToken(strings.ReplaceAll(strings.ToLower(text), "'", ""))
	switch {
	case text[0] == maskCharacter:
		result = newMarkerToken(p.getValueKind(start))
	case text == "\n":
		result = newMarkerToken("<line>")
	case hasDigit(text):
		result = newMarkerToken("<number>")
	case isCapitalized(text) && !isCommonWord(text) && !organizationWords.matchesAll(text):
		result.shape = "<name>"
	}
	result.span = span{start, start + len(text)}
	return result
}

func isWordCharacter(r rune) bool {
	return unicode.IsLetter(r) || unicode.IsDigit(r) || r == maskCharacter || r == '\''
}

// getValueKind names the kind of the masked value at offset.
func (p *passage) getValueKind(offset int) string {
	for _, value := range p.amounts {
		if value.contains(offset) {
			return "<amount>"
		}
	}
	for _, value := range p.addresses {
		if value.contains(offset) {
			return "<address>"
		}
	}
	for _, value := range p.phones {
		if value.contains(offset) {
			return "<phone>"
		}
	}
	return "<time>"
}

func listTokenWords(tokens []token) []string {
	words := make([]string, len(tokens))
	for index, current := range tokens {
		words[index] = current.word
	}
	return words
}
