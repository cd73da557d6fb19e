package parser

import (
	"strconv"
	"strings"
)

// bareNumberRole is a number that no scanner claimed. It can still be an hour or a fee, as in "tmrw 430, 140 ok?".
const bareNumberRole role = "bare number"

type bareNumber struct {
	span
	value int
}

func (p *passage) listBareNumbers() []bareNumber {
	if p.label.attribute == identifierAttribute || !hasDigit(p.masked) {
		return nil
	}
	var numbers []bareNumber
	for _, current := range p.getTokens() {
		if current.word != "<number>" {
			continue
		}
		before, after := p.getTextBefore(current.span), p.getTextAfter(current.span)
		isPartOfCode := strings.HasSuffix(before, "#") || strings.HasSuffix(before, "-") || strings.IndexAny(after, "-%") == 0
		value, err := strconv.Atoi(p.masked[current.start:current.end])
		if err == nil && !isPartOfCode && !countedNouns.matchesStart(after) && !periodNouns.matchesStart(after) {
			numbers = append(numbers, bareNumber{current.span, value})
		}
	}
	return limitValues(numbers)
}

// listBareAmounts returns the bare numbers that are a plausible fee in dollars.
func (p *passage) listBareAmounts() []amount {
	const maxBareDollars = 400
	var amounts []amount
	for _, number := range p.listBareNumbers() {
		if number.value >= 10 && number.value <= maxBareDollars && number.value%5 == 0 {
			amounts = append(amounts, amount{number.span, 100 * number.value})
		}
	}
	return amounts
}

// listBareTimes returns the bare numbers that are an hour, such as "9", or a quarter hour, such as "430" or "1600".
func (p *passage) listBareTimes() []dateTime {
	var dateTimes []dateTime
	for _, number := range p.listBareNumbers() {
		hour, minute := number.value/100, number.value%100
		if number.value <= 12 {
			hour, minute = number.value, 0
		}
		if hour >= 1 && hour <= 23 && minute < 60 && minute%15 == 0 {
			hour = p.resolveHour(patternMatch{number.span, map[string]string{"hour": p.masked[number.start:number.end]}}, hour)
			dateTimes = append(dateTimes, dateTime{span: number.span, timeOfDay: &timeReference{hour: hour, minute: minute}, role: bareNumberRole})
		}
	}
	return dateTimes
}
