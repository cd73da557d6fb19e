package route

import "slices"

// nearbyMiles bounds the search for a city that is named without its state.
const nearbyMiles = 100

// locateAddress returns the smallest area that text identifies, or nil.
// A city without a state is looked up around reference, which can be nil.
func (index *areaIndex) locateAddress(text string, reference *area) *area {
	parsed := parseAddress(text)
	for endIndex := len(parsed.words); endIndex > parsed.localityStart; endIndex-- {
		if zipArea := index.findZIPArea(parsed, endIndex-1); zipArea != nil {
			return zipArea
		}
		if city := index.findCityWithState(parsed, endIndex); city != nil {
			return city
		}
	}
	if reference == nil {
		return nil
	}
	return index.findNearbyCity(parsed, reference)
}

// findZIPArea accepts a ZIP code that follows its own state, or that ends an address which names no other state.
func (index *areaIndex) findZIPArea(parsed address, wordIndex int) *area {
	zipArea := index.areasByZIP[parsed.words[wordIndex]]
	if zipArea == nil || (wordIndex > 0 && slices.Contains(numberLabels, parsed.words[wordIndex-1])) {
		return nil
	}
	followsOtherState := false
	for _, state := range parsed.listNamesBefore(wordIndex) {
		stateCode, isState := index.stateCodesByName[state.key]
		if stateCode == zipArea.stateCode {
			return zipArea
		}
		followsOtherState = followsOtherState || isState
	}
	if followsOtherState || wordIndex < len(parsed.words)-1 {
		return nil
	}
	return zipArea
}

// findCityWithState returns the city whose name and state end just before the word at endIndex.
func (index *areaIndex) findCityWithState(parsed address, endIndex int) *area {
	for _, state := range parsed.listNamesBefore(endIndex) {
		stateCode, isState := index.stateCodesByName[state.key]
		if !isState {
			continue
		}
		for _, cityName := range parsed.listNamesBefore(state.startIndex) {
			if city := index.findCityInState(cityName.key, stateCode); city != nil {
				return city
			}
		}
	}
	return nil
}

// findNearbyCity returns the city nearest to reference whose name ends the address.
func (index *areaIndex) findNearbyCity(parsed address, reference *area) *area {
	for _, cityName := range parsed.listNamesBefore(len(parsed.words)) {
		var nearest *area
		nearestMiles := float64(nearbyMiles)
		for _, city := range index.citiesByName[cityName.key] {
			if miles := measureMiles(reference, city); miles < nearestMiles {
				nearest, nearestMiles = city, miles
			}
		}
		if nearest != nil {
			return nearest
		}
	}
	return nil
}
