package parser

import "slices"

func takeFirst[Element any](elements []Element, count int) []Element {
	return elements[:min(len(elements), count)]
}

func takeLast[Element any](elements []Element, count int) []Element {
	return elements[max(0, len(elements)-count):]
}

// listSubsets returns the empty subset first, and keeps the order of elements within each subset.
func listSubsets[Element any](elements []Element) [][]Element {
	subsets := [][]Element{nil}
	for _, element := range elements {
		for _, subset := range subsets {
			subsets = append(subsets, append(slices.Clone(subset), element))
		}
	}
	return subsets
}

func countTrue(conditions ...bool) int {
	count := 0
	for _, condition := range conditions {
		if condition {
			count++
		}
	}
	return count
}
