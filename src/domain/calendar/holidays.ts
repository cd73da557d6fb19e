import { allForYear } from '@18f/us-federal-holidays';

import type { CalendarDate } from '../../types/records';

export interface Holiday {
  name: string;
  date: CalendarDate;
  /** True for the weekday on which a holiday that falls on a weekend is observed. */
  isObserved: boolean;
}

const ACTUAL_DATES = { shiftSaturdayHolidays: false, shiftSundayHolidays: false };
/** The usual names of the holidays whose statutory names are long or unfamiliar. */
const COMMON_NAMES: Record<string, string> = {
  'Birthday of Martin Luther King, Jr.': 'Martin Luther King Jr. Day',
  "Washington's Birthday": 'Presidents’ Day',
  'Juneteenth National Independence Day': 'Juneteenth',
};
const holidaysByYear = new Map<number, Holiday[]>();

/** Returns the federal holiday that falls or is observed on date. */
export function findHoliday(date: CalendarDate): Holiday | undefined {
  const year = Number(date.slice(0, 4));
  // New Year's Day can be observed on December 31 of the year before.
  return [...listHolidays(year), ...listHolidays(year + 1)].find(holiday => holiday.date === date);
}

/** Formats as "Juneteenth" or "Independence Day (observed)". */
export function describeHoliday({ name, isObserved }: Holiday): string {
  return `${COMMON_NAMES[name] ?? name}${isObserved ? ' (observed)' : ''}`;
}

function listHolidays(year: number): Holiday[] {
  const holidays = holidaysByYear.get(year) ?? [
    ...allForYear(year, ACTUAL_DATES).map(({ name, dateString }) => ({
      name,
      date: dateString,
      isObserved: false,
    })),
    ...allForYear(year).map(({ name, dateString }) => ({ name, date: dateString, isObserved: true })),
  ];
  holidaysByYear.set(year, holidays);
  return holidays;
}
