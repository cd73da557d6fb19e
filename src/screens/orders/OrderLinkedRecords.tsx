// An order's journal entries, trips and expenses: as totals, and as rows.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Amount,
  Columns,
  IconTile,
  KeyValueRow,
  ListCard,
  ListRow,
  Section,
  Sheet,
  StatTile,
  Text,
} from '../../components/ui';
import { formatDate } from '../../domain/dates';
import { computeOrderProfit, type OrderProfit } from '../../domain/expenses/amounts';
import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/categories';
import { formatMiles, sumMiles } from '../../domain/mileage/miles';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { formatNumber } from '../../domain/numbers';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { formatCount } from '../../domain/text';
import { useAppSelector, useChildRows } from '../../hooks/useStore';
import { selectMileageRates } from '../../store/selectors/profile';
import { JournalDraftsRow } from './JournalDraftsRow';

export function OrderTotals({ summary }: { summary: OrderSummary }): ReactElement | null {
  const rates = useAppSelector(selectMileageRates);
  const isJournalLoaded = useAppSelector(state => state.sync.isJournalLoaded);
  const entries = useChildRows('journalEntries', summary.order.id);
  const trips = useChildRows('trips', summary.order.id);
  const expenses = useChildRows('expenses', summary.order.id);
  const [isProfitOpen, setIsProfitOpen] = useState(false);
  if (entries.length + trips.length + expenses.length === 0) {
    return null;
  }
  const profit = computeOrderProfit(summary, trips, expenses, rates);
  // `|| 0` replaces the negative zero of a loss under 50 cents, which would be formatted as "-$0".
  const profitDollars = Math.round(profit.profitCents / 100) || 0;
  return (
    <>
      <Columns>
        <StatTile label="Journal" value={isJournalLoaded ? formatCount(entries.length, 'act') : '–'} />
        <StatTile label="Trip" value={formatMiles(sumMiles(trips))} />
        <StatTile
          label="You keep"
          value={formatShortMoney(profitDollars * 100)}
          onPress={() => setIsProfitOpen(true)}
        />
      </Columns>
      {isProfitOpen && <ProfitSheet profit={profit} onClose={() => setIsProfitOpen(false)} />}
    </>
  );
}

function ProfitSheet({ profit, onClose }: { profit: OrderProfit; onClose(): void }): ReactElement {
  return (
    <Sheet title="What you keep" onClose={onClose}>
      <ListCard>
        <KeyValueRow label="Fees" value={formatMoney(profit.feeCents)} />
        <KeyValueRow label="Less miles" value={formatMoney(profit.mileageCents)} />
        <KeyValueRow label="Less expenses" value={formatMoney(profit.expenseCents)} />
        <KeyValueRow label="You keep" value={formatMoney(profit.profitCents)} />
      </ListCard>
      <Text variant="caption">Before tax. Miles count at your mileage rate on the day you drove them.</Text>
    </Sheet>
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
        {drafts.length > 0 && <JournalDraftsRow orderId={orderId} draftCount={drafts.length} />}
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
            title={expense.vendor || EXPENSE_CATEGORY_LABELS[expense.category]}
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
