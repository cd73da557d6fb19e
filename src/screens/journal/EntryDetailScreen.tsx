import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MissingRecordScreen, RowSyncBanner, SyncRefreshControl, useToast } from '../../components/common';
import {
  Banner,
  Box,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { formatActTime, formatEntryNumber } from '../../domain/journal/entryFields';
import { getSyncRowId } from '../../domain/journal/journalItem';
import { MISMATCH_MESSAGES } from '../../domain/journal/verification';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { getSigningName } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { shareEntryPdf } from '../../store/actions/journalExport';
import { verifyEntry } from '../../store/actions/journalVerification';
import { selectJournalItem } from '../../store/selectors/journal';
import type { ScreenProps } from '../../types/navigation';
import { ChainBadge } from './ChainBadge';
import { EntryContent } from './EntryContent';
import { EntryHistory } from './EntryHistory';
import { UNREADABLE_ENTRY_TITLE } from './EntryRow';
import { JournalLoadGate } from './JournalLoadGate';

export function EntryDetailScreen(props: ScreenProps<'JournalEntry'>): ReactElement {
  return (
    <JournalLoadGate>
      <EntryDetail key={props.route.params.entryId} {...props} />
    </JournalLoadGate>
  );
}

function EntryDetail({ navigation, route }: ScreenProps<'JournalEntry'>): ReactElement {
  const { entryId } = route.params;
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const item = useAppSelector(state => selectJournalItem(state, entryId));
  const order = useRow('orders', item?.entry.orderId);
  const lastSyncedAt = useAppSelector(state => state.sync.lastSyncedAt);
  // The key repeats the check after an amendment and after each sync, which includes a pull to refresh.
  const { data: verification, isError } = useQuery({
    queryKey: ['entryVerification', entryId, item?.chain.at(-1)?.hash, lastSyncedAt],
    queryFn: () => dispatch(verifyEntry(entryId)),
    placeholderData: keepPreviousData,
  });
  const sharing = useMutation({ mutationFn: () => dispatch(shareEntryPdf(entryId)), onError: showError });
  if (!item) {
    return <MissingRecordScreen title="Journal entry" noun="entry" />;
  }
  const { entry, chain, content } = item;
  return (
    <Screen
      title={formatEntryNumber(entry.seq)}
      actions={
        <IconButton
          icon="ios-share"
          label="Share this entry as a PDF"
          isDisabled={sharing.isPending}
          onPress={sharing.mutate}
        />
      }
      footer={
        content && (
          <Button
            label="Amend entry"
            icon="edit-note"
            variant="secondary"
            onPress={() => navigation.navigate('JournalAmendment', { entryId })}
          />
        )
      }
      refreshControl={<SyncRefreshControl />}
    >
      <RowSyncBanner rowId={getSyncRowId(item)} />
      <Row alignItems="flex-start" justifyContent="space-between" flexWrap="wrap" gap="s">
        <Box flexShrink={1}>
          <Text role="heading" variant="title">
            {content?.signerName ?? UNREADABLE_ENTRY_TITLE}
          </Text>
          <Text color="textSecondary">{formatActTime(content?.performedAt ?? entry.createdAt)}</Text>
        </Box>
        <ChainBadge verification={verification} hasFailed={isError} />
      </Row>
      {verification?.mismatch && (
        <Banner
          tone="danger"
          icon="gpp-bad"
          title="This entry may have been tampered with"
          message={MISMATCH_MESSAGES[verification.mismatch]}
        />
      )}
      {verification?.isServerCompared === false && (
        <Text variant="caption">
          Checked on this phone only. The cloud copy is compared once you’re online.
        </Text>
      )}
      {content && <EntryContent content={content} />}
      {chain.length > 0 && <EntryHistory chain={chain} />}
      {order && (
        <ListCard>
          <ListRow
            title={`${getSigningName(order.signerNames)} signing`}
            subtitle={joinDetails(DOCUMENT_TYPE_LABELS[order.docType], order.fileNumber)}
            leading={<IconTile name="description" tone="info" />}
            onPress={() => navigation.push('OrderDetail', { orderId: order.id })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
