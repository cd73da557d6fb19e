import type { ReactElement } from 'react';

import { EmptyState, SyncBanner, SyncRefreshControl } from '../../components/common';
import {
  ActionTile,
  Box,
  Columns,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { formatDate, toInstant } from '../../domain/dates';
import { formatShortMoney } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { getOrderValueCents } from '../../domain/orders/orderSummary';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectAgenda } from '../../store/selectors/orders';
import { selectProfile } from '../../store/selectors/profile';
import type { TabScreenProps } from '../../types/navigation';
import type { Instant } from '../../types/records';
import { InvoicesTile, JournalTile } from '../menu/ShortcutTiles';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { AttentionList } from './AttentionList';
import { NextSigningCard, NoSigningCard } from './NextSigningCard';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const now = useNow();
  const firstName = useAppSelector(state => selectProfile(state).displayName.split(' ')[0]);
  const hasOrders = useAppSelector(state => state.tables.orders.byId.size > 0);
  const { nextSigning, todaysOrders } = useAppSelector(state => selectAgenda(state, now));
  const todaysTotal = joinDetails(
    String(todaysOrders.length),
    formatShortMoney(sumBy(todaysOrders, getOrderValueCents)),
  );
  return (
    <Screen
      title={`Hello, ${firstName}`}
      overline={formatDate(toInstant(now), 'EEEE, MMMM d')}
      navigationButton="none"
      actions={
        <IconButton
          icon="auto-awesome"
          label="Ask the Assistant"
          onPress={() => navigation.navigate('Assistant')}
        />
      }
      refreshControl={<SyncRefreshControl />}
    >
      <SyncBanner />
      {hasOrders && (nextSigning ? <NextSigningCard summary={nextSigning} now={now} /> : <NoSigningCard />)}
      <AttentionList title="Needs you" />
      {hasOrders ? (
        <>
          <Columns>
            <JournalTile />
            <InvoicesTile />
            <ActionTile
              label="Payment"
              icon="payments"
              tone="primary"
              onPress={() => navigation.navigate('RecordPayment', {})}
            />
            <ActionTile
              label="Expense"
              icon="directions-car"
              tone="warning"
              onPress={() => navigation.navigate('ExpenseForm', {})}
            />
          </Columns>
          <Section title="Today’s signings" detail={todaysOrders.length > 0 ? todaysTotal : undefined}>
            <ListCard>
              {todaysOrders.map(summary => (
                <ListRow
                  key={summary.order.id}
                  title={formatSignerNames(summary.order.signerNames)}
                  subtitle={summary.company?.name}
                  leading={<StartTime startsAt={summary.order.startsAt} />}
                  trailing={<OrderStatusBadge summary={summary} />}
                  onPress={() => navigation.navigate('OrderDetail', { orderId: summary.order.id })}
                />
              ))}
              {todaysOrders.length === 0 && (
                <ListRow
                  title="Nothing booked today"
                  subtitle="See the rest of your week"
                  leading={<IconTile name="event-available" tone="neutral" />}
                  onPress={() => navigation.navigate('Calendar')}
                />
              )}
            </ListCard>
          </Section>
        </>
      ) : (
        <EmptyState
          title="No signings yet"
          message="Paste a confirmation or pick a PDF or a screenshot, and we’ll fill in the order."
          action={{ label: 'New Order', icon: 'add', onPress: () => navigation.navigate('NewOrder') }}
        />
      )}
    </Screen>
  );
}

function StartTime({ startsAt }: { startsAt: Instant | null }): ReactElement {
  if (startsAt === null) {
    return <IconTile name="schedule" tone="neutral" />;
  }
  return (
    <Box minWidth={40} alignItems="center">
      <Text variant="smallButton">{formatDate(startsAt, 'h:mm')}</Text>
      <Text variant="micro">{formatDate(startsAt, 'a')}</Text>
    </Box>
  );
}
