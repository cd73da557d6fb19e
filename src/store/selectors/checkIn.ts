import { countSigners, getUsualActCount, type PastSigning } from '../../domain/checkIn/actsSuggestion';
import {
  type CheckInContext,
  getUnusedAppointmentNumber,
  getVisitTime,
} from '../../domain/checkIn/checkInContext';
import { findCheckInTrips, type OrderRecords } from '../../domain/checkIn/savedCheckIn';
import { buildHomeWaypoint, type Visit } from '../../domain/checkIn/tripLegs';
import { getDayBounds, toCalendarDate } from '../../domain/dates';
import { sumMiles } from '../../domain/mileage/miles';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import type { DocumentType, Order, OrderEvent, Trip } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { getChildRows, type Tables } from '../tables';
import { createAppSelector } from './createAppSelector';
import { getEntryContent } from './journalContent';
import { selectOrderDrafts } from './journalDrafts';
import { selectOrderSummaries, selectOrderSummary } from './orders';
import { selectProfile } from './profile';

export const selectCheckInContext = createAppSelector(
  [
    selectOrderSummary,
    selectOrderSummaries,
    state => state.tables,
    state => selectProfile(state).homeAddress,
    (_state, _orderId: string, now: number) => now,
  ],
  (summary, summaries, tables, homeAddress, now): CheckInContext | undefined => {
    if (!summary) {
      return undefined;
    }
    const { order } = summary;
    const visitTime = getVisitTime(order, now);
    const visitDate = toCalendarDate(visitTime);
    const otherVisits = listVisits(tables, summaries, visitDate).filter(visit => visit.order.id !== order.id);
    return {
      summary,
      appointmentNumber: getUnusedAppointmentNumber(order, listCheckInEvents(tables, order)),
      visitTime,
      visitDate,
      itinerary: {
        home: buildHomeWaypoint(homeAddress),
        signing: order,
        previousVisit: otherVisits.filter(visit => visit.time < visitTime).at(-1),
        nextVisit: otherVisits.find(visit => visit.time > visitTime),
      },
      tripsById: tables.trips.byId,
      loggedMiles: sumMiles(listManualTrips(tables, order, visitDate)),
      usualActCount: getUsualActCount(
        listPastSignings(tables, summaries, order.docType),
        countSigners(order),
      ),
      journalSignerNames: listJournalSignerNames(tables, order),
    };
  },
);

export const selectOrderRecords = createAppSelector(
  [
    selectOrderSummary,
    (state, orderId: string) => getChildRows(state.tables.journalEntries, orderId),
    selectOrderDrafts,
    (state, orderId: string) => getChildRows(state.tables.trips, orderId),
  ],
  (summary, entries, drafts, trips): OrderRecords | undefined =>
    summary && { summary, entries, drafts, trips },
);

/** Returns the signings with an address that the agent drove to or will drive to on date, earliest first. */
function listVisits(
  tables: Tables,
  summaries: readonly OrderSummary[],
  date: CalendarDate,
): (Visit & { time: number })[] {
  const { startTime, endTime } = getDayBounds(date);
  return summaries
    .filter(
      ({ order, sortTime }) => order.address !== '' && (sortTime >= startTime || order.startsAt === null),
    )
    .flatMap(({ order }) => {
      const trips = getChildRows(tables.trips, order.id).filter(trip => trip.date === date);
      const isAttended = trips.length > 0 || order.status === 'scheduled' || order.status === 'completed';
      // After a drive to a signing that was then moved, only its history has the time of that visit.
      const previousStarts =
        trips.length > 0 ? listCheckInEvents(tables, order).map(event => event.previousStartsAt) : [];
      return [...previousStarts, isAttended ? order.startsAt : null]
        .flatMap(startsAt => (startsAt === null ? [] : { order, trips, time: Date.parse(startsAt) }))
        .filter(({ time }) => time >= startTime && time < endTime);
    })
    .sort((a, b) => a.time - b.time);
}

/** Returns the order's trips on date that no earlier check-in created. */
function listManualTrips(tables: Tables, order: Order, date: CalendarDate): Trip[] {
  const trips = getChildRows(tables.trips, order.id).filter(trip => trip.date === date);
  const checkInTrips = listCheckInEvents(tables, order).flatMap(({ appointmentNumber }) =>
    findCheckInTrips({ id: order.id, appointmentNumber }, trips),
  );
  return trips.filter(trip => !checkInTrips.includes(trip));
}

function listPastSignings(
  tables: Tables,
  summaries: readonly OrderSummary[],
  docType: DocumentType,
): PastSigning[] {
  return summaries
    .filter(({ order }) => order.status === 'completed' && order.docType === docType)
    .flatMap(({ order }) => toPastSigning(tables, order) ?? []);
}

/** The journal outranks the check-in's answer, because drafts can be added and removed afterwards. */
function toPastSigning(tables: Tables, order: Order): PastSigning | undefined {
  const actCount =
    getChildRows(tables.journalEntries, order.id).length +
      getChildRows(tables.journalDrafts, order.id).length ||
    listCheckInEvents(tables, order).find(event => event.status === 'completed')?.actCount;
  return typeof actCount === 'number' ? { signerCount: countSigners(order), actCount } : undefined;
}

function listJournalSignerNames(tables: Tables, order: Order): string[] {
  const entryContents = getChildRows(tables.journalEntries, order.id).map(entry =>
    getEntryContent(tables.journalVersions, entry.id),
  );
  return [...entryContents, ...getChildRows(tables.journalDrafts, order.id)].map(
    act => act?.signerName ?? '',
  );
}

function listCheckInEvents(tables: Tables, order: Order): OrderEvent[] {
  return getChildRows(tables.orderEvents, order.id).filter(event => event.kind === 'checked_in');
}
