import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Amount, IconTile, ListCard, ListRow } from '../../components/ui';
import { describeDocuments } from '../../domain/checkIn/carrier';
import type { CheckInPlan } from '../../domain/checkIn/checkInPlan';
import { findCheckInRows, type OrderRecords } from '../../domain/checkIn/savedCheckIn';
import { describeTripRoute } from '../../domain/checkIn/tripLegs';
import { formatRelativeDate, formatRelativeDateTime } from '../../domain/dates';
import { describeDueDate, formatInvoiceNumber } from '../../domain/invoices/invoiceSummary';
import { formatShortMoney } from '../../domain/money';
import { formatNumber } from '../../domain/numbers';
import { ORDER_FEE_LABELS } from '../../domain/orders/orderLabels';
import { formatCount, joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors/profile';
import type { Order } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { ORDER_STATUS_STYLES } from '../orders/OrderStatusBadge';
import { JournalDraftsRow } from '../orders/JournalDraftsRow';

const OUTCOME_TITLES = {
  completed: 'Order completed',
  rescheduled: 'Signing rescheduled',
  no_show: 'Marked as a no-show',
  cancelled: 'Order cancelled',
};

/** One row for each record that a check-in changed, as it stands now. */
export function CheckInChanges({
  plan,
  records,
}: {
  plan: CheckInPlan;
  records: OrderRecords;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const homeAddress = useAppSelector(state => selectProfile(state).homeAddress);
  const { trips, fees, invoice } = findCheckInRows(plan, records);
  const { summary, drafts, entries } = records;
  const orderId = summary.order.id;
  const { icon, tone } = ORDER_STATUS_STYLES[plan.outcome];
  return (
    <ListCard>
      <ListRow
        title={OUTCOME_TITLES[plan.outcome]}
        subtitle={describeOrderState(summary.order, today)}
        leading={<IconTile name={icon} tone={plan.outcome === 'completed' ? 'primary' : tone} />}
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      />
      {trips.map(trip => (
        <ListRow
          key={trip.id}
          title={`${formatNumber(trip.miles)}-mile trip logged`}
          subtitle={describeTripRoute(trip, homeAddress)}
          leading={<IconTile name="directions-car" tone="info" />}
          onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
        />
      ))}
      {plan.undrivenReturnTrip && (
        <ListRow
          title="Earlier trip corrected"
          subtitle="No drive home from your last signing"
          leading={<IconTile name="alt-route" tone="info" />}
        />
      )}
      {drafts.length > 0 && <JournalDraftsRow orderId={orderId} draftCount={drafts.length} />}
      {entries.length > 0 && (
        <ListRow
          title={`${formatCount(entries.length, 'act')} in the journal`}
          leading={<IconTile name="menu-book" tone="purple" />}
          onPress={() => navigation.navigate('Journal', { orderId })}
        />
      )}
      {fees.map(fee => (
        <ListRow
          key={fee.id}
          title={`${ORDER_FEE_LABELS[fee.kind]} added`}
          leading={<IconTile name="add-card" tone="primary" />}
          trailing={<Amount>{formatShortMoney(fee.amountCents)}</Amount>}
        />
      ))}
      {invoice && (
        <ListRow
          title="Billed through their portal"
          subtitle={joinDetails(formatInvoiceNumber(invoice.invoice), describeDueDate(invoice, today))}
          leading={<IconTile name="receipt-long" tone="info" />}
          trailing={<Amount>{formatShortMoney(invoice.totalCents)}</Amount>}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.invoice.id })}
        />
      )}
    </ListCard>
  );
}

function describeOrderState(order: Order, today: CalendarDate): string {
  switch (order.status) {
    case 'completed':
      return order.documentsStatus === 'with_me'
        ? 'Documents still with you'
        : describeDocuments(order.documentsStatus, order.trackingNumber);
    case 'no_show':
    case 'cancelled':
      return 'The signing fee isn’t earned';
    default:
      return order.startsAt
        ? formatRelativeDateTime(order.startsAt, today)
        : joinDetails(
            order.appointmentDate && formatRelativeDate(order.appointmentDate, today),
            'No time yet',
          );
  }
}
