package route_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/route"
)

const (
	homeAddress    = "900 Pecan St, Austin, TX 78701"
	signingAddress = "418 Larkspur Dr, Round Rock, TX 78664"
)

func estimateDrive(t *testing.T, origin, destination string) api.RouteEstimate {
	t.Helper()
	estimate, err := route.EstimateDrive(origin, destination)
	require.NoError(t, err)
	return estimate
}

func TestRouteEstimateReturnsOneWayMilesAndDestinationCentroid(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	response := client.Get(t, "/route-estimate?"+url.Values{"from": {homeAddress}, "to": {signingAddress}}.Encode())

	assert.JSONEq(t, `{"miles": 22.6, "latitude": 30.5145, "longitude": -97.668}`, string(response.Body))
}

func TestRouteEstimateWithEmptyOriginReturnsOnlyCentroid(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	response := client.Get(t, "/route-estimate?from=&to=78664")

	assert.JSONEq(t, `{"miles": null, "latitude": 30.5145, "longitude": -97.668}`, string(response.Body))
}

func TestRouteEstimateRequiresToken(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()

	apitest.RequireError(t, client.Get(t, "/route-estimate?from=78701&to=78664"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestTypedAddressEqualsCleanAddress(t *testing.T) {
	t.Parallel()
	for typedAddress, cleanAddress := range map[string]string{
		"418 larkspur dr round rock tx 78664":                      "78664",
		"418 Larkspur Dr\r\nRound Rock,\u00a0Texas 78664-1234":     "78664",
		"418 Larkspur Dr, Round Rock, TX 786641234, United States": "78664",
		"418 Larkspur Dr, Round Rock, TX 78664, gate code 44101":   "78664",
		"418 Larkspur Dr 78664 (blue door)":                        "78664",
		"2209 Alder Ct 78660":                                      "78660",
		"11204 Quail Hollow Dr, Round Rock, TX":                    "Round Rock, TX",
		"418 Larkspur Dr, Round Rock, TX 98664":                    "Round Rock, TX",
		"418 Larkspur Dr, Round Rock":                              "Round Rock, TX",
		"12 Windsor Ct, Georgetown":                                "Georgetown, TX",
		"Oak Manor, 12 Windsor Ct, Georgetown":                     "Georgetown, TX",
		"5 Elm St, Windsor CT":                                     "Windsor, Connecticut",
		"1 Main St., Ft. Worth, Texas":                             "Fort Worth, TX",
		"1 Market St, St. Louis, MO":                               "Saint Louis, MO",
		"1 Main St, O’Fallon, IL":                                  "O Fallon, IL",
		"1 Main St, San José, CA":                                  "San Jose, CA",
		"1 Main St, Charleston, West Virginia":                     "Charleston, WV",
		"1 First St NE, Washington, D.C.":                          "Washington, DC",
	} {
		t.Run(typedAddress, func(t *testing.T) {
			expected := estimateDrive(t, homeAddress, cleanAddress)

			require.NotNil(t, expected.Miles)
			assert.Equal(t, expected, estimateDrive(t, homeAddress, typedAddress))
		})
	}
}

func TestUnknownDestinationHasNoEstimate(t *testing.T) {
	t.Parallel()
	for _, address := range []string{
		"", " , ", "TBD", "Their office", "11204 Quail Hollow Dr", "12 Windsor Ct", "5 Elm St #10001", "PO Box 44101",
		"5 Elm St, Nowhereville, TX 00000", "5 Elm St, Anchorage", "東京都",
	} {
		t.Run(address, func(t *testing.T) {
			assert.Equal(t, api.RouteEstimate{}, estimateDrive(t, homeAddress, address))
		})
	}
}

func TestDestinationInOriginAreaHasCentroidButNoMiles(t *testing.T) {
	t.Parallel()
	for _, address := range []string{"1100 Congress Ave, Austin, TX 78701", "5 Elm St, Austin, TX"} {
		t.Run(address, func(t *testing.T) {
			estimate := estimateDrive(t, homeAddress, address)

			assert.Nil(t, estimate.Miles)
			assert.NotNil(t, estimate.Latitude)
		})
	}
}

func TestOriginWithoutStateIsLocatedNearDestination(t *testing.T) {
	t.Parallel()
	expected := estimateDrive(t, "Georgetown, TX", signingAddress)

	require.NotNil(t, expected.Miles)
	assert.Equal(t, expected, estimateDrive(t, "5 Elm St, Georgetown", signingAddress))
}

func BenchmarkEstimateDrive(b *testing.B) {
	for b.Loop() {
		_, err := route.EstimateDrive(homeAddress, signingAddress)
		require.NoError(b, err)
	}
}
