// An order's journal entries, trips and expenses: as totals, and as rows.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Amount, Button, Columns, IconTile, ListCard, ListRow, Section, StatTile } from '../../components/ui';
import { formatDate } from '../../domain/dates';
import { sumDeductionCents } from '../../domain/mileage/rates';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { formatNumber, sumBy } from '../../domain/numbers';
import { getOrderValueCents, type OrderSummary } from '../../domain/orders/orderSummary';
import { formatCount } from '../../domain/text';
import { useAppSelector, useChildRows } from '../../hooks/useStore';
import { selectMileageRates } from '../../store/selectors/profile';

/** "You keep" is the order's value less its miles, at the mileage rate, and its expenses. */
export function OrderTotals({ summary }: { summary: OrderSummary }): ReactElement | null {
  const rates = useAppSelector(selectMileageRates);
  const entries = useChildRows('journalEntries', summary.order.id);
  const trips = useChildRows('trips', summary.order.id);
  const expenses = useChildRows('expenses', summary.order.id);
  if (entries.length + trips.length + expenses.length === 0) {
    return null;
  }
  const netCents =
    getOrderValueCents(summary) -
    sumDeductionCents(trips, rates) -
    sumBy(expenses, expense => expense.amountCents);
  return (
    <Columns>
      <StatTile label="Journal" value={formatCount(entries.length, 'act')} />
      <StatTile label="Trip" value={`${formatNumber(sumBy(trips, trip => trip.miles))} mi`} />
      <StatTile label="You keep" value={formatShortMoney(Math.round(netCents / 100) * 100)} />
    </Columns>
  );
}

export function OrderLinkedRecords({ orderId }: { orderId: string }): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useChildRows('journalDrafts', orderId);
  const entries = useChildRows('journalEntries', orderId);
  const trips = useChildRows('trips', orderId);
  const expenses = useChildRows('expenses', orderId);
  if (drafts.length + entries.length + trips.length + expenses.length === 0) {
    return null;
  }
  return (
    <Section title="Records">
      <ListCard>
        {drafts.length > 0 && (
          <ListRow
            title={formatCount(drafts.length, 'journal draft')}
            subtitle="Add the ID to finish"
            leading={<IconTile name="edit-note" tone="purple" />}
            action={
              <Button
                label="Finish"
                variant="tinted"
                size="small"
                onPress={() => navigation.navigate('JournalDrafts', { orderId })}
              />
            }
          />
        )}
        {entries.length > 0 && (
          <ListRow
            title={formatCount(entries.length, 'journal entry', 'journal entries')}
            leading={<IconTile name="menu-book" tone="purple" />}
            onPress={() => navigation.navigate('Journal', { orderId })}
          />
        )}
        {trips.map(trip => (
          <ListRow
            key={trip.id}
            title={`${formatNumber(trip.miles)}-mile trip`}
            subtitle={formatDate(trip.date)}
            leading={<IconTile name="directions-car" tone="info" />}
            onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
          />
        ))}
        {expenses.map(expense => (
          <ListRow
            key={expense.id}
            title={expense.vendor || 'Expense'}
            subtitle={formatDate(expense.date)}
            leading={<IconTile name="receipt" tone="warning" />}
            trailing={<Amount>{formatMoney(expense.amountCents)}</Amount>}
            onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
