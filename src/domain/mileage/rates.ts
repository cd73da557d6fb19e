import { z } from 'zod';

import type { Change, MileageRate, Trip } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate } from '../../types/records';
import { upsertRow } from '../changes';
import { deriveId } from '../ids';
import { parseDecimal, sumBy } from '../numbers';

export type DatedRate = Pick<MileageRate, 'effectiveFrom' | 'centsPerMile'>;

/** The most recent IRS business rate that is known. It is a suggestion that the user confirms. */
export const LATEST_IRS_RATE: DatedRate = { effectiveFrom: '2026-07-01', centsPerMile: 76 };

/** Typed dollars a mile, such as "0.725", as cents. */
export const mileageRateSchema = z
  .string()
  .transform(text => parseDecimal(text.trim().replace(/^\$/, ''), 3))
  .pipe(
    z
      .number('Enter dollars a mile, like 0.725')
      .max(FIELD_LIMITS.MileageRate.centsPerMile / 100, 'Enter dollars a mile, like 0.725'),
  )
  .transform(dollars => Math.round(dollars * 1000) / 10);

/** Formats as dollars without a symbol: "0.70" or "0.725". */
export function formatRateDollars(centsPerMile: number): string {
  return (centsPerMile / 100).toFixed(Number.isInteger(centsPerMile) ? 2 : 3);
}

/** Sets the rate from one date. The id derives from that date, so each date has one rate on all devices. */
export function buildRateChanges(ownerId: string, rate: DatedRate): Change[] {
  return upsertRow('mileageRates', deriveId(ownerId, `mileage-rate:${rate.effectiveFrom}`), rate);
}

/** Returns the rate in force on date. rates are sorted latest first, and the earliest also covers earlier dates. */
export function getCentsPerMile(rates: readonly DatedRate[], date: CalendarDate): number {
  return (rates.find(rate => rate.effectiveFrom <= date) ?? rates.at(-1))?.centsPerMile ?? 0;
}

/** Adds each trip's miles times its rate in integer tenths, and rounds once at the end. */
export function sumDeductionCents(
  trips: Iterable<Pick<Trip, 'date' | 'miles'>>,
  rates: readonly DatedRate[],
): number {
  return Math.round(
    sumBy(trips, trip => Math.round(trip.miles * 10) * Math.round(getCentsPerMile(rates, trip.date) * 10)) /
      100,
  );
}
