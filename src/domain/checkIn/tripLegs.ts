import type { Order, Trip } from '../../types/api';
import { isSameAddress, splitAddress } from './addresses';

/** One end of a drive: a signing, or the home base. */
export type Waypoint = Pick<Order, 'address' | 'latitude' | 'longitude' | 'estimatedMiles'>;

/** A signing on the day of a check-in, with the trips logged for it on that day. */
export interface Visit {
  order: Order;
  trips: readonly Trip[];
}

export interface Itinerary {
  home: Waypoint;
  signing: Waypoint;
  previousVisit: Visit | undefined;
  nextVisit: Visit | undefined;
}

export interface RouteChoice {
  isFromPreviousVisit: boolean;
  isGoingToNextVisit: boolean;
}

/** A drive that becomes one trip. */
export interface TripLeg {
  origin: Waypoint;
  destination: Waypoint;
  roundTrip: boolean;
}

export function buildHomeWaypoint(homeAddress: string): Waypoint {
  return { address: homeAddress || 'Home', latitude: null, longitude: null, estimatedMiles: null };
}

/** Returns a round trip from home, unless the trips of the neighbouring signings say otherwise. */
export function suggestRouteChoice({ signing, previousVisit, nextVisit }: Itinerary): RouteChoice {
  return {
    isFromPreviousVisit: previousVisit !== undefined && hasOnlyArrivalTrips(previousVisit),
    isGoingToNextVisit: nextVisit?.trips.some(trip => isSameAddress(trip.origin, signing.address)) ?? false,
  };
}

/** A check-in logs the drive to its signing and any drive home. The next signing logs the drive between them. */
export function listTripLegs(
  { home, signing, previousVisit, nextVisit }: Itinerary,
  choice: RouteChoice,
): TripLeg[] {
  const isGoingHome = !nextVisit || !choice.isGoingToNextVisit;
  if (!previousVisit || !choice.isFromPreviousVisit) {
    return [{ origin: home, destination: signing, roundTrip: isGoingHome }];
  }
  const arrivalLeg = { origin: previousVisit.order, destination: signing, roundTrip: false };
  return isGoingHome ? [arrivalLeg, { origin: signing, destination: home, roundTrip: false }] : [arrivalLeg];
}

/** Returns the trip that logs a drive home from visit. */
export function findReturnTrip({ order, trips }: Visit, home: Waypoint): Trip | undefined {
  return trips.find(trip => {
    const [origin, destination] = trip.roundTrip ? [home, order] : [order, home];
    return isSameAddress(trip.origin, origin.address) && isSameAddress(trip.destination, destination.address);
  });
}

/** Formats as "Home to 418 Larkspur Dr and back" or "418 Larkspur Dr to home". */
export function describeTripRoute({ origin, destination, roundTrip }: Trip, homeAddress: string): string {
  const home = buildHomeWaypoint(homeAddress);
  const describeAddress = (address: string, homeName: string): string =>
    address === home.address ? homeName : splitAddress(address).street || 'the signing';
  return `${describeAddress(origin, 'Home')} to ${describeAddress(destination, 'home')}${roundTrip ? ' and back' : ''}`;
}

/** Rounds to the one decimal that a trip stores. */
export function roundMiles(miles: number): number {
  return Math.round(miles * 10) / 10;
}

function hasOnlyArrivalTrips({ order, trips }: Visit): boolean {
  return (
    trips.length > 0 && trips.every(trip => !trip.roundTrip && isSameAddress(trip.destination, order.address))
  );
}
