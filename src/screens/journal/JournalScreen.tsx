import { type ReactElement, useMemo, useState } from 'react';

import {
  EmptyState,
  NoSearchResults,
  SkeletonList,
  SyncBanner,
  SyncRefreshControl,
} from '../../components/common';
import { SearchField } from '../../components/form';
import { Button, GroupedList, IconButton, type ListGroup, Screen } from '../../components/ui';
import { formatDate } from '../../domain/dates';
import type { DraftGroup } from '../../domain/journal/draftGroup';
import { type JournalDay, searchJournalDays } from '../../domain/journal/journalDays';
import type { JournalItem } from '../../domain/journal/journalItem';
import { getSigningName } from '../../domain/orders/signerNames';
import { useToday } from '../../hooks/useNow';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { selectRecentJournalDays } from '../../store/selectors/journal';
import { selectDraftGroups } from '../../store/selectors/journalDrafts';
import type { ScreenProps } from '../../types/navigation';
import type { CalendarDate } from '../../types/records';
import { DraftGroupRow } from './DraftGroupRow';
import { EntryRow } from './EntryRow';
import { JournalNotice } from './JournalNotice';
import { useJournalDays } from './useJournalDays';

/** More would push the entries off the screen. */
const COLLAPSED_DRAFT_GROUP_COUNT = 3;

export function JournalScreen({ navigation, route }: ScreenProps<'Journal'>): ReactElement {
  const { orderId } = route.params;
  const today = useToday();
  const order = useRow('orders', orderId);
  const [query, setQuery] = useState('');
  const [draftGroupLimit, setDraftGroupLimit] = useState(COLLAPSED_DRAFT_GROUP_COUNT);
  const isSearching = query.trim() !== '';
  const allDays = useJournalDays(orderId);
  // The latest entries stand in while a long journal is indexed. A search waits, so that it never misses one.
  const days = useAppSelector(
    state => allDays ?? (orderId || isSearching ? null : selectRecentJournalDays(state)),
  );
  const isJournalEmpty = useAppSelector(
    state => state.sync.isJournalLoaded && state.tables.journalEntries.byId.size === 0,
  );
  const hasNoEntries = isJournalEmpty || allDays?.length === 0;
  const draftGroups = useAppSelector(selectDraftGroups).filter(
    group => !isSearching && (orderId === undefined || group.orderId === orderId),
  );
  const dateGroups = useMemo(
    () => searchJournalDays(days ?? [], query).map(day => toListGroup(day, today)),
    [days, query, today],
  );
  const addEntry = (): void => navigation.navigate('JournalEntryForm', { orderId });

  function renderEmptyState(): ReactElement {
    if (hasNoEntries) {
      return (
        <EmptyState
          icon="menu-book"
          tone="purple"
          title="No entries yet"
          message="Record each notarial act here. A check-in drafts the entries for you."
          action={{ label: 'Add an entry', icon: 'add', onPress: addEntry }}
        />
      );
    }
    return allDays ? <NoSearchResults query={query} /> : <SkeletonList label="Loading your journal" />;
  }

  const actions = (
    <>
      {orderId === undefined && !hasNoEntries && (
        <>
          <IconButton
            icon="verified-user"
            label="Verify the journal"
            onPress={() => navigation.navigate('JournalVerification')}
          />
          <IconButton
            icon="ios-share"
            label="Export the journal"
            onPress={() => navigation.navigate('JournalExport')}
          />
        </>
      )}
      <IconButton icon="add" label="New entry" onPress={addEntry} />
    </>
  );
  const header = (
    <>
      <JournalNotice />
      <SyncBanner />
      {!hasNoEntries && (
        <SearchField placeholder="Signer, document or entry number" value={query} onChange={setQuery} />
      )}
      {draftGroups.length > draftGroupLimit && (
        <Button
          label={`Show all ${draftGroups.length} signings with drafts`}
          variant="tinted"
          size="small"
          onPress={() => setDraftGroupLimit(Infinity)}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Journal"
      overline={order && `${getSigningName(order.signerNames)} signing`}
      isScrollable={false}
      actions={actions}
    >
      <GroupedList<JournalItem | DraftGroup>
        header={header}
        groups={[{ key: 'drafts', items: draftGroups.slice(0, draftGroupLimit) }, ...dateGroups]}
        getKey={item => ('entry' in item ? item.entry.id : item.orderId)}
        renderItem={item =>
          'entry' in item ? <EntryRow item={item} /> : <DraftGroupRow group={item} today={today} />
        }
        emptyState={renderEmptyState()}
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

function toListGroup({ date, items }: JournalDay, today: CalendarDate): ListGroup<JournalItem> {
  return {
    key: date,
    title: () =>
      formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy'),
    items,
  };
}
