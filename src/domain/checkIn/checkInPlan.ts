import type { Change, Order, RecordType, Trip } from '../../types/api';
import type { RowValues } from '../../types/records';
import { createRow, deleteRow, updateRow } from '../changes';
import { listKeys } from '../collections';
import { toInstant } from '../dates';
import { buildChargeLine, buildInvoiceValues } from '../invoices/newInvoice';
import { createOrderEvent } from '../orders/orderChanges';
import { getServiceDate, ORDER_STATUS_LABELS } from '../orders/orderStatus';
import { getSigningName } from '../orders/signerNames';
import { joinDetails } from '../text';
import { assignActSigners, MAX_ACT_COUNT } from './actsSuggestion';
import { describeDocuments } from './carrier';
import type { CheckInContext } from './checkInContext';
import type { CheckInInput, CheckInOutcome } from './checkInForm';
import { type AppointmentKey, getCheckInRowId } from './checkInIds';
import { getOneWayMiles } from './milesSuggestion';
import { findReturnTrip, roundMiles } from './tripLegs';

interface NewRow<Type extends RecordType> {
  id: string;
  values: RowValues<Type>;
}

type OrderValues = Pick<
  Order,
  | 'status'
  | 'startsAt'
  | 'appointmentDate'
  | 'appointmentNumber'
  | 'dueBackAt'
  | 'documentsStatus'
  | 'trackingNumber'
>;

/** Everything that a check-in writes. The preview, the changeset, the result screen and Undo all read it. */
export interface CheckInPlan {
  appointment: AppointmentKey;
  outcome: CheckInOutcome;
  previousOrder: Order;
  orderValues: OrderValues;
  /** The acts of the whole signing, including those already in the journal. Null unless it was completed. */
  totalActCount: number | null;
  trips: NewRow<'trips'>[];
  /** The previous signing's trip, when it logs a drive home that the agent did not make. */
  undrivenReturnTrip: Trip | undefined;
  drafts: NewRow<'journalDrafts'>[];
  fees: NewRow<'orderFees'>[];
  invoice: NewRow<'invoices'> | undefined;
}

export function planCheckIn(context: CheckInContext, input: CheckInInput, now: number): CheckInPlan {
  const { order } = context.summary;
  const { previousVisit, home } = context.itinerary;
  const appointment = { id: order.id, appointmentNumber: context.appointmentNumber };
  const isCompleted = input.outcome === 'completed';
  // An order that never had a date counts on the day of its check-in, not on the day it was created.
  const datedOrder = {
    ...order,
    appointmentDate: order.startsAt ? null : (order.appointmentDate ?? context.visitDate),
  };
  return {
    appointment,
    outcome: input.outcome,
    previousOrder: order,
    orderValues: getOrderValues({ ...datedOrder, ...appointment }, input),
    totalActCount: isCompleted
      ? Math.min(context.journalSignerNames.length + input.actCount, MAX_ACT_COUNT)
      : null,
    trips: planTrips(appointment, context, input),
    undrivenReturnTrip:
      previousVisit && input.isFromPreviousVisit ? findReturnTrip(previousVisit, home) : undefined,
    drafts: planDrafts(appointment, context, input.actCount),
    fees: planFees(appointment, datedOrder, input),
    invoice: isCompleted ? planPortalInvoice(appointment, context, datedOrder, now) : undefined,
  };
}

export function buildCheckInChanges(plan: CheckInPlan, now: number): Change[] {
  const { appointment, previousOrder, orderValues, outcome, undrivenReturnTrip, invoice } = plan;
  const { documentsStatus, trackingNumber } = orderValues;
  const detail =
    outcome === 'completed'
      ? joinDetails(describeDocuments(documentsStatus, trackingNumber), trackingNumber)
      : '';
  return [
    updateRow('orders', previousOrder, orderValues),
    createOrderEvent(
      { ...previousOrder, ...appointment },
      { kind: 'checked_in', status: outcome, actCount: plan.totalActCount, detail },
      now,
      getCheckInRowId(appointment, 'event'),
    ),
    ...plan.trips.map(({ id, values }) => createRow('trips', id, values)),
    ...(undrivenReturnTrip ? [removeReturnLeg(undrivenReturnTrip, now)] : []),
    ...plan.drafts.map(({ id, values }) => createRow('journalDrafts', id, values)),
    ...plan.fees.map(({ id, values }) => createRow('orderFees', id, values)),
    ...(invoice ? [createRow('invoices', invoice.id, invoice.values)] : []),
  ];
}

function removeReturnLeg(trip: Trip, now: number): Change {
  return trip.roundTrip
    ? updateRow('trips', trip, { roundTrip: false, miles: roundMiles(getOneWayMiles(trip)) })
    : deleteRow('trips', trip.id, now);
}

function getOrderValues(
  order: Order,
  { outcome, documents, newDate, newStartsAt }: CheckInInput,
): OrderValues {
  const { startsAt, appointmentDate, appointmentNumber, dueBackAt, documentsStatus, trackingNumber } = order;
  const values = { startsAt, appointmentDate, appointmentNumber, dueBackAt, documentsStatus, trackingNumber };
  if (outcome !== 'rescheduled') {
    return { ...values, ...documents, status: outcome };
  }
  const isDeadlinePassed = dueBackAt && newStartsAt && Date.parse(dueBackAt) < Date.parse(newStartsAt);
  return {
    ...values,
    status: newStartsAt ? 'scheduled' : 'rescheduled',
    startsAt: newStartsAt,
    appointmentDate: newStartsAt ? null : newDate,
    appointmentNumber: appointmentNumber + 1,
    dueBackAt: isDeadlinePassed ? null : dueBackAt,
  };
}

function planTrips(
  appointment: AppointmentKey,
  { summary: { order }, visitDate }: CheckInContext,
  { outcome, legs }: CheckInInput,
): NewRow<'trips'>[] {
  const outcomeNote = outcome === 'completed' ? '' : ` (${ORDER_STATUS_LABELS[outcome].toLowerCase()})`;
  return legs
    .map(({ origin, destination, roundTrip, miles }, index) => ({
      id: getCheckInRowId(appointment, `trip:${index}`),
      values: {
        orderId: order.id,
        date: visitDate,
        origin: origin.address,
        destination: destination.address,
        miles,
        roundTrip,
        purpose: `Signing for ${getSigningName(order.signerNames)}${outcomeNote}`,
      },
    }))
    .filter(trip => trip.values.miles > 0);
}

function planDrafts(
  appointment: AppointmentKey,
  { summary: { order }, visitTime, journalSignerNames }: CheckInContext,
  actCount: number,
): NewRow<'journalDrafts'>[] {
  return assignActSigners(order, actCount, journalSignerNames).map((signerName, index) => ({
    id: getCheckInRowId(appointment, `draft:${index}`),
    values: {
      orderId: order.id,
      performedAt: toInstant(visitTime),
      actType: 'acknowledgment',
      signerName,
      signerAddress: '',
      idType: 'drivers_license',
      idLast4: null,
      idIssuedOn: null,
      idExpiresOn: null,
      docTitle: '',
      feeCents: 0,
      address: order.address,
      notes: '',
    },
  }));
}

function planFees(
  appointment: AppointmentKey,
  order: Order,
  { feeCentsByKind }: CheckInInput,
): NewRow<'orderFees'>[] {
  return listKeys(feeCentsByKind)
    .filter(kind => feeCentsByKind[kind] > 0)
    .map(kind => ({
      id: getCheckInRowId(appointment, `fee:${kind}`),
      values: {
        orderId: order.id,
        kind,
        amountCents: feeCentsByKind[kind],
        serviceDate: getServiceDate(order),
      },
    }));
}

function planPortalInvoice(
  appointment: AppointmentKey,
  { summary: { company, charges } }: CheckInContext,
  order: Order,
  now: number,
): NewRow<'invoices'> | undefined {
  const lines = charges
    .filter(charge => !charge.invoice)
    .map(charge => buildChargeLine({ ...charge, order }));
  return company?.billingMethod === 'portal' && lines.length > 0
    ? { id: getCheckInRowId(appointment, 'invoice'), values: buildInvoiceValues(company, lines, now) }
    : undefined;
}
