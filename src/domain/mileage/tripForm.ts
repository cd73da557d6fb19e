import { z } from 'zod';

import type { Order, Trip } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate } from '../../types/records';
import { findLatestTrip, getOneWayMiles } from '../checkIn/milesSuggestion';
import { buildHomeWaypoint, roundMiles } from '../checkIn/tripLegs';
import { createNumberSchema, createTextSchema } from '../fieldSchemas';
import { getServiceDate } from '../orders/orderStatus';
import { getSigningName } from '../orders/signerNames';

const LIMITS = FIELD_LIMITS.Trip;
const MIN_MILES = 0.1;

export const tripFormSchema = z
  .object({
    orderId: z.string().nullable(),
    date: z.string(),
    origin: createTextSchema(LIMITS.origin),
    destination: createTextSchema(LIMITS.destination, 'Enter where you drove to'),
    roundTrip: z.boolean(),
    miles: createNumberSchema(MIN_MILES, LIMITS.miles, 1),
    /** The distance behind a suggested `miles`. Null once the user types the miles. */
    suggestedOneWayMiles: z.number().nullable(),
    purpose: createTextSchema(LIMITS.purpose, 'Enter what the trip was for'),
  })
  .transform(({ suggestedOneWayMiles, ...values }) => values);

export type TripFormValues = z.input<typeof tripFormSchema>;

type DistanceValues = Pick<TripFormValues, 'roundTrip' | 'miles' | 'suggestedOneWayMiles'>;

interface NewTripContext {
  today: CalendarDate;
  homeAddress: string;
  trips: Iterable<Trip>;
}

export function toTripFormValues(trip: Trip): TripFormValues {
  return { ...trip, miles: String(trip.miles), suggestedOneWayMiles: null };
}

/** Returns a round trip from home. For an order, the miles last driven to its address outrank its estimate. */
export function buildNewTripValues(
  order: Order | undefined,
  { today, homeAddress, trips }: NewTripContext,
): TripFormValues {
  const origin = buildHomeWaypoint(homeAddress).address;
  if (!order) {
    return {
      orderId: null,
      date: today,
      origin,
      destination: '',
      purpose: '',
      ...suggestDistance(null, true),
    };
  }
  const latestTrip = findLatestTrip(trips, origin, order.address);
  return {
    orderId: order.id,
    date: (order.startsAt ?? order.appointmentDate) === null ? today : getServiceDate(order),
    origin,
    destination: order.address,
    purpose: `Signing for ${getSigningName(order.signerNames)}`,
    ...suggestDistance(latestTrip ? getOneWayMiles(latestTrip) : order.estimatedMiles, true),
  };
}

export function suggestDistance(oneWayMiles: number | null, roundTrip: boolean): DistanceValues {
  const miles = oneWayMiles ? String(roundMiles(oneWayMiles * (roundTrip ? 2 : 1))) : '';
  return { roundTrip, miles, suggestedOneWayMiles: oneWayMiles };
}

/** Doubles or halves suggested miles, and keeps typed ones. */
export function changeRoundTrip(
  { suggestedOneWayMiles }: DistanceValues,
  roundTrip: boolean,
): Partial<DistanceValues> {
  return suggestedOneWayMiles === null ? { roundTrip } : suggestDistance(suggestedOneWayMiles, roundTrip);
}
