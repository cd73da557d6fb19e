import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { useContactActions } from '../../components/common';
import { Amount, DateTile, ListRow, type SheetAction, SwipeableRow } from '../../components/ui';
import { getDaysToPay } from '../../domain/companies/companyFigures';
import { formatTime } from '../../domain/dates';
import { formatShortMoney } from '../../domain/money';
import { isOpenOrder } from '../../domain/orders/orderStatus';
import {
  type BillingState,
  getBillingState,
  getOrderValueCents,
  type OrderSummary,
} from '../../domain/orders/orderSummary';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { formatCount, joinDetails } from '../../domain/text';
import type { CalendarDate } from '../../types/records';
import { OrderStatusBadge } from './OrderStatusBadge';
import { useInvoiceOrder } from './useInvoiceOrder';

const BILLING_LABELS: Record<BillingState, string> = {
  nothingDue: '',
  notInvoiced: 'Not invoiced yet',
  draft: 'Invoice not sent',
  invoiced: 'Invoiced',
  overdue: 'Overdue',
  paid: 'Paid',
};

export const OrderRow = memo(function OrderRowContent({
  summary,
  today,
}: {
  summary: OrderSummary;
  today: CalendarDate;
}): ReactElement {
  const navigation = useNavigation();
  const invoiceOrder = useInvoiceOrder();
  const { callPhone } = useContactActions();
  const { order, company } = summary;
  const billingState = getBillingState(summary, today);

  const actions: SheetAction[] = [
    { label: 'Edit', icon: 'edit', onPress: () => navigation.navigate('OrderForm', { orderId: order.id }) },
  ];
  if (summary.toInvoiceCents > 0) {
    actions.push({
      label: 'Invoice',
      icon: 'receipt-long',
      tone: 'primary',
      onPress: () => invoiceOrder(order.id),
    });
  } else if (isOpenOrder(order) && order.signerPhone !== '') {
    actions.push({ label: 'Call', icon: 'call', tone: 'info', onPress: () => callPhone(order.signerPhone) });
  }

  return (
    <SwipeableRow itemKey={order.id} actions={actions}>
      <ListRow
        title={formatSignerNames(order.signerNames)}
        subtitle={joinDetails(describeProgress(summary, billingState), company?.name)}
        subtitleColor={billingState === 'overdue' ? 'danger' : undefined}
        leading={<DateTile date={order.startsAt ?? order.appointmentDate} />}
        trailing={<Amount>{formatShortMoney(getOrderValueCents(summary))}</Amount>}
        badge={<OrderStatusBadge summary={summary} />}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    </SwipeableRow>
  );
});

function describeProgress({ order, invoices }: OrderSummary, billingState: BillingState): string {
  if (isOpenOrder(order)) {
    return order.startsAt === null ? 'No time yet' : formatTime(order.startsAt);
  }
  const dayCount =
    billingState === 'paid' && invoices.length === 1 && invoices[0] && getDaysToPay(invoices[0]);
  return dayCount ? `Paid in ${formatCount(dayCount, 'day')}` : BILLING_LABELS[billingState];
}
