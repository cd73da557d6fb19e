import { type ReactElement, useDeferredValue, useState } from 'react';

import { EmptyState, NoSearchResults, SyncBanner, SyncRefreshControl } from '../../components/common';
import { SearchField } from '../../components/form';
import { ChipGroup, GroupedList, IconButton, type Option, Screen, toOptions } from '../../components/ui';
import { formatNumber } from '../../domain/numbers';
import { ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import type { OrderFilter } from '../../domain/orders/pipeline';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectOrderList, selectStatusCounts } from '../../store/selectors/orderList';
import type { TabScreenProps } from '../../types/navigation';
import { OrderRow } from './OrderRow';
import { PipelineCard } from './PipelineCard';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactElement {
  const today = useToday();
  const filter = route.params?.filter ?? 'all';
  const setFilter = (newFilter: OrderFilter): void => navigation.setParams({ filter: newFilter });
  const [query, setQuery] = useState('');
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const hasOrders = useAppSelector(state => state.tables.orders.byId.size > 0);
  const statusCounts = useAppSelector(selectStatusCounts);
  const { open, finished } = useAppSelector(state => selectOrderList(state, filter, deferredQuery));

  if (!hasOrders) {
    return (
      <Screen title="Orders" navigationButton="none">
        <EmptyState
          icon="assignment"
          tone="info"
          title="No orders yet"
          message="Tap + to add a signing, and follow it here until it’s paid."
        />
      </Screen>
    );
  }

  const filterOptions: Option<OrderFilter>[] = [
    { value: 'all', label: 'All' },
    ...toOptions(ORDER_STATUS_LABELS).map(({ value, label }) => ({
      value,
      label: `${label} ${formatNumber(statusCounts[value] ?? 0)}`,
    })),
  ];
  // A pipeline stage has no chip, so its card stays during a search to show that the list is filtered.
  const isStageFilter = !filterOptions.some(({ value }) => value === filter);
  const header = (
    <>
      <SyncBanner />
      <SearchField placeholder="Signer, company or file number" value={query} onChange={setQuery} />
      <ChipGroup label="Status" options={filterOptions} value={filter} onChange={setFilter} isScrollable />
      {(query === '' || isStageFilter) && <PipelineCard filter={filter} onChangeFilter={setFilter} />}
    </>
  );
  const emptyState =
    filter === 'all' ? (
      <NoSearchResults query={deferredQuery} />
    ) : (
      <EmptyState
        icon="filter-list"
        tone="neutral"
        title="No orders here"
        message="None of your orders match this filter."
        action={{ label: 'Show all orders', variant: 'tinted', onPress: () => setFilter('all') }}
      />
    );
  return (
    <Screen
      title="Orders"
      navigationButton="none"
      isScrollable={false}
      actions={
        <IconButton
          icon="swap-vert"
          label={isOldestFirst ? 'Show newest first' : 'Show oldest first'}
          onPress={() => setIsOldestFirst(!isOldestFirst)}
        />
      }
    >
      <GroupedList
        header={header}
        groups={[
          { key: 'open', title: 'Upcoming', items: open },
          isOldestFirst
            ? { key: 'finished', title: 'Earlier · oldest first', items: [...finished].reverse() }
            : { key: 'finished', title: 'Earlier', items: finished },
        ]}
        getKey={summary => summary.order.id}
        renderItem={summary => <OrderRow summary={summary} today={today} />}
        emptyState={emptyState}
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}
