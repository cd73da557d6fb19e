import { countSigners, getUsualActCount, type PastSigning } from '../../domain/checkIn/actsSuggestion';
import { isSameAddress } from '../../domain/checkIn/addresses';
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
import type { RootState } from '../store';
import { getChildRows, type Tables } from '../tables';
import { createAppSelector } from './createAppSelector';
import { getEntryContent } from './journalContent';
import { selectOrderDrafts } from './journalDrafts';
import { selectOrderSummaries, selectOrderSummary } from './orders';
import { selectProfile } from './profile';

const selectTripsAtAddress = createAppSelector(
  [
    state => state.tables.trips.byId.listValues(),
    (state, orderId: string) => state.tables.orders.byId.get(orderId)?.address ?? '',
  ],
  (trips, address) =>
    trips.filter(trip => isSameAddress(trip.destination, address) || isSameAddress(trip.origin, address)),
);

/** Unlike now, this stops changing once the appointment has started, so the context stays cached. */
function selectVisitTime(state: RootState, orderId: string, now: number): number {
  const order = state.tables.orders.byId.get(orderId);
  return order ? getVisitTime(order, now) : now;
}

export const selectCheckInContext = createAppSelector(
  [
    selectOrderSummary,
    selectOrderSummaries,
    state => state.tables,
    state => selectProfile(state).homeAddress,
    selectTripsAtAddress,
    selectVisitTime,
  ],
  (summary, summaries, tables, homeAddress, tripsAtAddress, visitTime): CheckInContext | undefined => {
    if (!summary) {
      return undefined;
    }
    const { order } = summary;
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
      tripsAtAddress,
      loggedMiles: sumMiles(listManualTrips(tables, order, visitDate)),
      usualActCount: getUsualActCount(
        iteratePastSignings(tables, summaries, order.docType),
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
      ({ order, sortTime }) => (sortTime >= startTime || order.startsAt === null) && order.address !== '',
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

/** Yields the completed signings of docType, latest first. */
function* iteratePastSignings(
  tables: Tables,
  summaries: readonly OrderSummary[],
  docType: DocumentType,
): Generator<PastSigning> {
  for (const { order } of [...summaries].reverse()) {
    const signing = order.status === 'completed' && order.docType === docType && toPastSigning(tables, order);
    if (signing) {
      yield signing;
    }
  }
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
