package route

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"sync"
)

// centroidsTSV has the columns ZIP code, city, state name, state code, latitude and longitude.
// They come from the postal code data of GeoNames (https://www.geonames.org), licensed under CC BY 4.0.
//
//go:embed centroids.tsv.gz
var centroidsTSV []byte

// area is a ZIP code or a city, with its centroid.
type area struct {
	latitude  float64
	longitude float64
	stateCode string
	// city contains a ZIP code area. It is nil for a city.
	city *area
}

// overlapsArea reports whether the areas are equal or one contains the other.
func (a *area) overlapsArea(other *area) bool {
	return a == other || a.city == other || other.city == a
}

// areaIndex keys its names with toNameKey.
type areaIndex struct {
	areasByZIP       map[string]*area
	citiesByName     map[string][]*area
	stateCodesByName map[string]string
}

var loadAreaIndex = sync.OnceValues(func() (*areaIndex, error) {
	decompressed, err := gzip.NewReader(bytes.NewReader(centroidsTSV))
	if err != nil {
		return nil, err
	}
	reader := csv.NewReader(decompressed)
	reader.Comma = '\t'
	rows, err := reader.ReadAll()
	if err != nil {
		return nil, err
	}
	return buildAreaIndex(rows)
})

// buildAreaIndex gives each city the mean of the centroids of its ZIP codes.
func buildAreaIndex(rows [][]string) (*areaIndex, error) {
	index := &areaIndex{
		areasByZIP:       make(map[string]*area, len(rows)),
		citiesByName:     map[string][]*area{},
		stateCodesByName: map[string]string{},
	}
	zipCounts := map[*area]float64{}
	for _, row := range rows {
		zipCode, cityKey, stateName, stateCode := row[0], toNameKey(row[1]), row[2], row[3]
		latitude, latitudeErr := strconv.ParseFloat(row[4], 64)
		longitude, longitudeErr := strconv.ParseFloat(row[5], 64)
		if err := errors.Join(latitudeErr, longitudeErr); err != nil {
			return nil, fmt.Errorf("parse centroid of ZIP code %s: %w", zipCode, err)
		}
		city := index.findCityInState(cityKey, stateCode)
		if city == nil {
			city = &area{stateCode: stateCode}
			index.citiesByName[cityKey] = append(index.citiesByName[cityKey], city)
		}
		zipCounts[city]++
		city.latitude += (latitude - city.latitude) / zipCounts[city]
		city.longitude += (longitude - city.longitude) / zipCounts[city]
		index.areasByZIP[zipCode] = &area{latitude: latitude, longitude: longitude, stateCode: stateCode, city: city}
		index.stateCodesByName[toNameKey(stateName)] = stateCode
		index.stateCodesByName[toNameKey(stateCode)] = stateCode
	}
	return index, nil
}

func (index *areaIndex) findCityInState(cityKey, stateCode string) *area {
	for _, city := range index.citiesByName[cityKey] {
		if city.stateCode == stateCode {
			return city
		}
	}
	return nil
}

// toNameKey gives one key to the spellings of a name, such as "Mc Kinney" and "McKinney".
func toNameKey(name string) string {
	return strings.Join(splitWords(name), "")
}
