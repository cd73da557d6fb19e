import type { Change, DocumentsStatus, Order, OrderEvent, OrderSource, OrderStatus } from '../../types/api';
import type { RowValues } from '../../types/records';
import { createRow, updateRow } from '../changes';
import { toInstant } from '../dates';
import { createId } from '../ids';
import { joinDetails } from '../text';
import { DOCUMENTS_STATUS_LABELS } from './orderLabels';
import { isOpenOrder } from './orderStatus';

/** The fields of an order that its form sets. */
export type OrderDetails = Pick<
  Order,
  | 'companyId'
  | 'fileNumber'
  | 'signerNames'
  | 'signerPhone'
  | 'address'
  | 'startsAt'
  | 'appointmentDate'
  | 'durationMinutes'
  | 'feeCents'
  | 'docType'
  | 'dueBackAt'
  | 'notes'
>;

const NO_ROUTE_ESTIMATE = { latitude: null, longitude: null, estimatedMiles: null };

/** Adds a history line. order is the row as it was before the event. */
export function createOrderEvent(
  order: Pick<Order, 'id' | 'status' | 'startsAt' | 'appointmentNumber'>,
  values: Pick<OrderEvent, 'kind'> & Partial<RowValues<'orderEvents'>>,
  now: number,
  id = createId(),
): Change {
  return createRow('orderEvents', id, {
    orderId: order.id,
    occurredAt: toInstant(now),
    status: order.status,
    appointmentNumber: order.appointmentNumber,
    previousStartsAt: order.startsAt,
    actCount: null,
    detail: '',
    ...values,
  });
}

export function buildNewOrderChanges(
  id: string,
  details: OrderDetails,
  source: OrderSource,
  now: number,
): Change[] {
  const values: RowValues<'orders'> = {
    ...details,
    ...NO_ROUTE_ESTIMATE,
    status: details.startsAt === null ? 'accepted' : 'scheduled',
    appointmentNumber: 1,
    documentsStatus: 'unsigned',
    trackingNumber: '',
    checklist: [],
    source,
  };
  return [
    createRow('orders', id, values),
    createOrderEvent({ ...values, id, startsAt: null }, { kind: 'created' }, now),
  ];
}

/**
 * Applies the fields that the user edited since the form showed initialOrder.
 * currentOrder can differ from it when another device wrote in the meantime.
 */
export function buildOrderEditChanges(
  initialOrder: Order,
  currentOrder: Order,
  details: OrderDetails,
  now: number,
): Change[] {
  const { startsAt, appointmentDate, ...otherDetails } = details;
  const changes = [updateRow('orders', initialOrder, otherDetails)];
  if (details.address !== initialOrder.address) {
    changes.push(updateRow('orders', currentOrder, NO_ROUTE_ESTIMATE));
  }
  if (startsAt !== initialOrder.startsAt || appointmentDate !== initialOrder.appointmentDate) {
    const status = getStatusAfterMove(currentOrder.status, startsAt !== null);
    const appointmentNumber = getAppointmentNumber(currentOrder, status);
    changes.push(
      updateRow('orders', currentOrder, { status, startsAt, appointmentDate, appointmentNumber }),
      createOrderEvent(currentOrder, { kind: 'moved', status }, now),
    );
  }
  return changes;
}

/** Returns the statuses that the user can set by hand. "Paid" is never one of them. */
export function listSettableStatuses(order: Order): OrderStatus[] {
  const openStatus = order.startsAt === null ? 'accepted' : 'scheduled';
  const statuses: OrderStatus[] = [openStatus, 'completed', 'rescheduled', 'no_show', 'cancelled'];
  return statuses.filter(status => status !== order.status);
}

export function buildStatusChanges(order: Order, status: OrderStatus, now: number): Change[] {
  return [
    updateRow('orders', order, {
      status,
      appointmentNumber: getAppointmentNumber(order, status),
      documentsStatus: getDocumentsStatus(order, status),
      ...(status === 'rescheduled' && { startsAt: null, appointmentDate: null }),
    }),
    createOrderEvent(order, { kind: 'status_changed', status }, now),
  ];
}

export function buildDocumentsReturnedChanges(
  order: Order,
  documentsStatus: DocumentsStatus,
  trackingNumber: string,
  now: number,
): Change[] {
  const detail = joinDetails(DOCUMENTS_STATUS_LABELS[documentsStatus], trackingNumber);
  return [
    updateRow('orders', order, { documentsStatus, trackingNumber }),
    createOrderEvent(order, { kind: 'documents_returned', detail }, now),
  ];
}

/** A new time books the signing again, except on a completed order, where it corrects the record. */
function getStatusAfterMove(status: OrderStatus, hasTime: boolean): OrderStatus {
  if (status === 'completed') {
    return status;
  }
  if (hasTime) {
    return 'scheduled';
  }
  return status === 'scheduled' ? 'accepted' : status;
}

/** Leaving a final status starts a new appointment, so that its check-in gets rows of its own. */
function getAppointmentNumber(order: Order, newStatus: OrderStatus): number {
  const isReopened = !isOpenOrder(order) && isOpenOrder({ status: newStatus });
  return isReopened ? order.appointmentNumber + 1 : order.appointmentNumber;
}

function getDocumentsStatus({ documentsStatus, dueBackAt }: Order, newStatus: OrderStatus): DocumentsStatus {
  if (newStatus !== 'completed') {
    return 'unsigned';
  }
  return documentsStatus === 'unsigned' && dueBackAt !== null ? 'with_me' : documentsStatus;
}
