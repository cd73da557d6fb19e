import type { Change, JournalDraft, JournalEntry, Trip } from '../../types/api';
import { deleteRow, restoreRow, updateRow } from '../changes';
import { toInstant } from '../dates';
import type { InvoiceSummary } from '../invoices/invoiceSummary';
import type { OrderSummary } from '../orders/orderSummary';
import { type AppointmentKey, getCheckInRowId } from './checkInIds';
import type { CheckInPlan } from './checkInPlan';

/** The drive to the signing, and the drive home. */
const MAX_LEG_COUNT = 2;

export interface SavedCheckIn {
  plan: CheckInPlan;
  /** The invoices, payments and journal entries that the order had before the check-in. */
  previousRowIds: string[];
}

/** The current state of an order and of its journal entries, drafts and trips. */
export interface OrderRecords {
  summary: OrderSummary;
  entries: readonly JournalEntry[];
  drafts: readonly JournalDraft[];
  trips: readonly Trip[];
}

/** The rows that the check-in of one appointment created, on this device or another, and that still exist. */
export interface CheckInRows {
  trips: Trip[];
  drafts: JournalDraft[];
  fees: OrderSummary['fees'];
  invoice: InvoiceSummary | undefined;
}

export function findCheckInRows({ appointment, drafts }: CheckInPlan, records: OrderRecords): CheckInRows {
  const { fees, invoices } = records.summary;
  // Another device can have created more drafts than this plan has.
  const draftIndexCount = drafts.length + records.drafts.length;
  return {
    trips: findCheckInTrips(appointment, records.trips),
    drafts: findIndexedRows(records.drafts, appointment, 'draft', draftIndexCount),
    fees: fees.filter(fee => fee.id === getCheckInRowId(appointment, `fee:${fee.kind}`)),
    invoice: invoices.find(({ invoice }) => invoice.id === getCheckInRowId(appointment, 'invoice')),
  };
}

export function findCheckInTrips(appointment: AppointmentKey, trips: readonly Trip[]): Trip[] {
  return findIndexedRows(trips, appointment, 'trip', MAX_LEG_COUNT);
}

/** Returns the ids of the rows that Undo must not orphan: invoices, payments and journal entries. */
export function listDependentRowIds({ summary, entries }: OrderRecords): string[] {
  const billingRows = summary.invoices.flatMap(({ invoice, payments }) => [invoice, ...payments]);
  return [...billingRows, ...entries].map(row => row.id);
}

/** Returns false once a status change, a payment, another invoice or a journal entry has followed. */
export function canUndoCheckIn({ plan, previousRowIds }: SavedCheckIn, records: OrderRecords): boolean {
  const { status, appointmentNumber, documentsStatus } = records.summary.order;
  const expectedRowIds = [...previousRowIds, getCheckInRowId(plan.appointment, 'invoice')];
  return (
    status === plan.orderValues.status &&
    appointmentNumber === plan.orderValues.appointmentNumber &&
    documentsStatus === plan.orderValues.documentsStatus &&
    listDependentRowIds(records).every(id => expectedRowIds.includes(id))
  );
}

/** Reverses a check-in. The appointment number goes up, because a void invoice keeps its id. */
export function buildUndoChanges(plan: CheckInPlan, records: OrderRecords, now: number): Change[] {
  const { order } = records.summary;
  const { trips, drafts, fees, invoice } = findCheckInRows(plan, records);
  const { status, startsAt, appointmentDate, dueBackAt, documentsStatus, trackingNumber } =
    plan.previousOrder;
  return [
    updateRow('orders', order, {
      status,
      startsAt,
      appointmentDate,
      documentsStatus,
      trackingNumber,
      dueBackAt: order.dueBackAt ?? dueBackAt,
      appointmentNumber: order.appointmentNumber + 1,
    }),
    deleteRow('orderEvents', getCheckInRowId(plan.appointment, 'event'), now),
    ...trips.map(trip => deleteRow('trips', trip.id, now)),
    ...(plan.undrivenReturnTrip ? [restoreReturnLeg(plan.undrivenReturnTrip)] : []),
    ...drafts.map(draft => deleteRow('journalDrafts', draft.id, now)),
    ...fees.map(fee => deleteRow('orderFees', fee.id, now)),
    ...(invoice ? [updateRow('invoices', invoice.invoice, { voidedAt: toInstant(now) })] : []),
  ];
}

function restoreReturnLeg({ id, miles, roundTrip }: Trip): Change {
  return roundTrip
    ? { type: 'trips', id, operation: 'update', values: { miles, roundTrip } }
    : restoreRow('trips', id);
}

function findIndexedRows<Row extends { id: string }>(
  rows: readonly Row[],
  appointment: AppointmentKey,
  rowKind: 'trip' | 'draft',
  indexCount: number,
): Row[] {
  const ids = Array.from({ length: indexCount }, (_, index) =>
    getCheckInRowId(appointment, `${rowKind}:${index}`),
  );
  return ids.flatMap(id => rows.filter(row => row.id === id));
}
