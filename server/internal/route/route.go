// Package route estimates driving distances between US addresses from embedded ZIP and city centroids.
package route

import (
	"fmt"
	"math"

	"inkroute.app/server/api"
)

const (
	earthRadiusMiles = 3958.8
	// roadFactor converts a great-circle distance to a driving distance.
	// The app applies the same factor between two signings, in src/domain/checkIn/milesSuggestion.ts.
	roadFactor = 1.3
	// minimumMiles excludes ZIP codes that share a centroid, such as those of a post office and its boxes.
	minimumMiles = 0.5
)

// EstimateDrive returns the one-way miles between two addresses, and the centroid of the destination.
// Miles is nil when an address cannot be located or both are in one area.
func EstimateDrive(originAddress, destinationAddress string) (api.RouteEstimate, error) {
	index, err := loadAreaIndex()
	if err != nil {
		return api.RouteEstimate{}, fmt.Errorf("load centroids: %w", err)
	}
	origin := index.locateAddress(originAddress, nil)
	destination := index.locateAddress(destinationAddress, origin)
	if destination == nil {
		return api.RouteEstimate{}, nil
	}
	if origin == nil {
		origin = index.locateAddress(originAddress, destination)
	}
	estimate := api.RouteEstimate{Latitude: new(destination.latitude), Longitude: new(destination.longitude)}
	if origin == nil || origin.overlapsArea(destination) {
		return estimate, nil
	}
	if miles := measureMiles(origin, destination) * roadFactor; miles >= minimumMiles {
		estimate.Miles = new(math.Round(miles*10) / 10)
	}
	return estimate, nil
}

// measureMiles returns the great-circle distance between two centroids, by the haversine formula.
func measureMiles(a, b *area) float64 {
	const radiansPerDegree = math.Pi / 180
	latitudeSine := math.Sin((b.latitude - a.latitude) * radiansPerDegree / 2)
	longitudeSine := math.Sin((b.longitude - a.longitude) * radiansPerDegree / 2)
	cosineProduct := math.Cos(a.latitude*radiansPerDegree) * math.Cos(b.latitude*radiansPerDegree)
	return 2 * earthRadiusMiles * math.Asin(math.Sqrt(latitudeSine*latitudeSine+cosineProduct*longitudeSine*longitudeSine))
}
