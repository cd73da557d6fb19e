import type { Trip } from '../../types/api';
import { formatNumber, sumBy } from '../numbers';

/** Adds in integer tenths, so that the sum has one decimal. */
export function sumMiles(trips: Iterable<Pick<Trip, 'miles'>>): number {
  return sumBy(trips, trip => Math.round(trip.miles * 10)) / 10;
}

/** Formats as "1,204.5 mi". */
export function formatMiles(miles: number): string {
  return `${formatNumber(miles)} mi`;
}
