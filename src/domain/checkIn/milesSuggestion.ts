import type { Trip } from '../../types/api';
import { formatShortDate } from '../dates';
import { formatMiles } from '../mileage/miles';
import { isSameAddress } from './addresses';
import type { CheckInContext } from './checkInContext';
import { roundMiles, type TripLeg, type Waypoint } from './tripLegs';

const MILES_PER_DEGREE = 69.09;
/** The factor of `server/internal/route`. Applying it here keeps legs between signings available offline. */
const ROAD_FACTOR = 1.3;

interface MilesSuggestion {
  /** The initial text of the field. It includes the return of a round trip, and is empty without a suggestion. */
  milesText: string;
  source: string;
}

/** Prefers the miles last confirmed between the two addresses of leg to an estimate. */
export function suggestMiles(leg: TripLeg, context: CheckInContext): MilesSuggestion {
  const { itinerary, tripsAtAddress, loggedMiles, visitDate } = context;
  if (loggedMiles > 0) {
    return { milesText: '', source: `You already logged ${formatMiles(loggedMiles)}` };
  }
  const trip = findLatestTrip(tripsAtAddress, leg.origin.address, leg.destination.address);
  const oneWayMiles = trip ? getOneWayMiles(trip) : estimateOneWayMiles(leg, itinerary.home);
  const miles = roundMiles((oneWayMiles ?? 0) * (leg.roundTrip ? 2 : 1));
  const tripKind = leg.roundTrip ? 'Round trip' : 'One way';
  if (miles === 0) {
    return { milesText: '', source: `${tripKind}, no estimate` };
  }
  const basis = trip ? `as on ${formatShortDate(trip.date, visitDate)}` : 'estimated';
  return { milesText: String(miles), source: `${tripKind}, ${basis}` };
}

/** Returns the latest trip between two addresses, in either direction. */
export function findLatestTrip(
  trips: Iterable<Trip>,
  firstAddress: string,
  secondAddress: string,
): Trip | undefined {
  if (firstAddress === '' || secondAddress === '') {
    return undefined;
  }
  return Array.from(trips)
    .filter(
      ({ origin, destination }) =>
        (isSameAddress(destination, secondAddress) && isSameAddress(origin, firstAddress)) ||
        (isSameAddress(origin, secondAddress) && isSameAddress(destination, firstAddress)),
    )
    .sort(
      (a, b) => Date.parse(a.date) - Date.parse(b.date) || Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
    )
    .at(-1);
}

export function getOneWayMiles({ miles, roundTrip }: Trip): number {
  return roundTrip ? miles / 2 : miles;
}

function estimateOneWayMiles({ origin, destination }: TripLeg, home: Waypoint): number | null {
  if (origin === home || destination === home) {
    return origin.estimatedMiles ?? destination.estimatedMiles;
  }
  if (
    origin.latitude === null ||
    origin.longitude === null ||
    destination.latitude === null ||
    destination.longitude === null
  ) {
    return null;
  }
  // An equirectangular projection is accurate enough over a day's driving.
  const longitudeScale = Math.cos((origin.latitude * Math.PI) / 180);
  const degrees = Math.hypot(
    destination.latitude - origin.latitude,
    (destination.longitude - origin.longitude) * longitudeScale,
  );
  return degrees * MILES_PER_DEGREE * ROAD_FACTOR;
}
