// The dated mileage rates as periods. Every `rates` argument is sorted latest first.
import type { Trip } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { addCalendarDays, formatDate, formatShortDate } from '../dates';
import { sumBy } from '../numbers';
import { type DatedRate, getCentsPerMile, LATEST_IRS_RATE } from './rates';

type DatedTrip = Pick<Trip, 'date'>;

/** The known IRS business rates, latest first. They are suggestions that the user confirms. */
export const IRS_RATES: readonly DatedRate[] = [
  LATEST_IRS_RATE,
  { effectiveFrom: '2026-01-01', centsPerMile: 72.5 },
  { effectiveFrom: '2025-01-01', centsPerMile: 70 },
  { effectiveFrom: '2024-01-01', centsPerMile: 67 },
];

/** Earlier than any date that the user can pick. */
const DISTANT_PAST: CalendarDate = '1999-01-01';

/** Both dates are inclusive. A null date leaves that end open. */
export interface RatePeriod {
  firstDate: CalendarDate | null;
  lastDate: CalendarDate | null;
}

/** Returns the dates that a new rate from effectiveFrom would cover. */
export function getNewRatePeriod(rates: readonly DatedRate[], effectiveFrom: CalendarDate): RatePeriod {
  const nextRate = rates.filter(rate => rate.effectiveFrom > effectiveFrom).at(-1);
  return {
    firstDate: effectiveFrom,
    lastDate: nextRate ? addCalendarDays(nextRate.effectiveFrom, -1) : null,
  };
}

/** Returns the dates that one of rates covers. The earliest rate also covers every earlier date. */
export function getRatePeriod(rates: readonly DatedRate[], { effectiveFrom }: DatedRate): RatePeriod {
  const period = getNewRatePeriod(rates, effectiveFrom);
  return effectiveFrom === rates.at(-1)?.effectiveFrom ? { ...period, firstDate: null } : period;
}

export function describeRatePeriod({ firstDate, lastDate }: RatePeriod): string {
  if (firstDate === null) {
    return lastDate === null ? 'All dates' : `Through ${formatDate(lastDate)}`;
  }
  if (lastDate === null) {
    return `From ${formatDate(firstDate)}`;
  }
  return `${formatShortDate(firstDate, lastDate)} – ${formatDate(lastDate)}`;
}

export function countTripsInPeriod(trips: Iterable<DatedTrip>, { firstDate, lastDate }: RatePeriod): number {
  return sumBy(trips, ({ date }) =>
    (firstDate === null || date >= firstDate) && (lastDate === null || date <= lastDate) ? 1 : 0,
  );
}

/**
 * Returns the rates to save so that newRate applies from its date and no earlier trip changes. As the earliest rate,
 * newRate would cover earlier trips too, so their present rate is then saved before it.
 */
export function listRatesToSave(
  rates: readonly DatedRate[],
  trips: Iterable<DatedTrip>,
  newRate: DatedRate,
): DatedRate[] {
  const { effectiveFrom } = newRate;
  const replacesEarliestRate = rates.length > 0 && rates.every(rate => rate.effectiveFrom >= effectiveFrom);
  if (replacesEarliestRate && [...trips].some(trip => trip.date < effectiveFrom)) {
    return [newRate, { effectiveFrom: DISTANT_PAST, centsPerMile: getCentsPerMile(rates, effectiveFrom) }];
  }
  return [newRate];
}

/** Returns true when no rate starts in the year of today or later. The IRS sets a rate for each year. */
export function isRateOutdated(rates: readonly DatedRate[], today: CalendarDate): boolean {
  return rates.every(rate => rate.effectiveFrom < `${today.slice(0, 4)}-01-01`);
}
