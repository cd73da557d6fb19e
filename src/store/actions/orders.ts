import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import {
  buildDocumentsReturnedChanges,
  buildNewOrderChanges,
  buildOrderEditChanges,
  buildStatusChanges,
} from '../../domain/orders/orderChanges';
import type { OrderInput } from '../../domain/orders/orderForm';
import { ORDER_FEE_LABELS } from '../../domain/orders/orderLabels';
import { getServiceDate, ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import { getSigningName } from '../../domain/orders/signerNames';
import { UserError } from '../../domain/UserError';
import type { Change, DocumentsStatus, Order, OrderFeeKind, OrderSource, OrderStatus } from '../../types/api';
import { selectOrderSummary } from '../selectors/orders';
import type { AppThunk, RootState } from '../store';
import { resolveCompanyChoice } from './companies';
import { requireRow } from './requireRow';

interface OrderOrigin {
  orderId?: string;
  source?: OrderSource;
  attachmentChanges?: Change[];
}

/** Creates an order, and its company if that is new. Returns the order id. */
export function createOrder(
  { company, ...details }: OrderInput,
  { orderId = createId(), source = 'manual', attachmentChanges = [] }: OrderOrigin = {},
): AppThunk<string> {
  return (_dispatch, getState, { replica, services }) => {
    const { companyId, changes } = resolveCompanyChoice(getState(), company);
    replica.commit(`Added the ${getSigningName(details.signerNames)} order`, [
      ...changes,
      ...buildNewOrderChanges(orderId, { ...details, companyId }, source, services.clock.now()),
      ...attachmentChanges,
    ]);
    return orderId;
  };
}

/** initialOrder is the order as the form first showed it. */
export function editOrder(
  initialOrder: Order,
  { company, ...details }: OrderInput,
  attachmentChanges: Change[] = [],
): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const { order, invoices } = requireRow(selectOrderSummary(getState(), initialOrder.id), 'order');
    const { companyId, changes } = resolveCompanyChoice(getState(), company);
    if (
      companyId !== initialOrder.companyId &&
      invoices.some(({ invoice }) => invoice.companyId !== companyId)
    ) {
      throw new UserError('This order is already invoiced. Void its invoice before you change the company.');
    }
    replica.commit(`Edited the ${getSigningName(details.signerNames)} order`, [
      ...changes,
      ...buildOrderEditChanges(initialOrder, order, { ...details, companyId }, services.clock.now()),
      ...attachmentChanges,
    ]);
  };
}

export function changeOrderStatus(orderId: string, status: OrderStatus): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const order = getOrder(getState(), orderId);
    if (order.status !== status) {
      const label = `Marked ${getSigningName(order.signerNames)} ${ORDER_STATUS_LABELS[status].toLowerCase()}`;
      replica.commit(label, buildStatusChanges(order, status, services.clock.now()));
    }
  };
}

export function markDocumentsReturned(
  orderId: string,
  documentsStatus: DocumentsStatus,
  trackingNumber: string,
): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const order = getOrder(getState(), orderId);
    replica.commit(
      `Returned the ${getSigningName(order.signerNames)} documents`,
      buildDocumentsReturnedChanges(order, documentsStatus, trackingNumber, services.clock.now()),
    );
  };
}

export function addOrderFee(orderId: string, kind: OrderFeeKind, amountCents: number): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const order = getOrder(getState(), orderId);
    replica.commit(`${ORDER_FEE_LABELS[kind]} for ${getSigningName(order.signerNames)}`, [
      createRow('orderFees', createId(), { orderId, kind, amountCents, serviceDate: getServiceDate(order) }),
    ]);
  };
}

function getOrder(state: RootState, orderId: string): Order {
  return requireRow(state.tables.orders.byId.get(orderId), 'order');
}
