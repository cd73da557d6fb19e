import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SYNC_PROBLEM_BANNERS, SyncRefreshControl } from '../../components/common';
import {
  Badge,
  Banner,
  Box,
  Button,
  FeatureCard,
  GroupedList,
  IconTile,
  ListRow,
  Screen,
  Text,
} from '../../components/ui';
import { formatRelativeDateTime } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { synchronizeNow } from '../../store/actions/sync';
import { selectRejectedEntries } from '../../store/selectors/sync';
import { listSendableEntries, type OutboxEntry, type PendingUpload } from '../../sync/outbox';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { RejectedEntryCard } from './RejectedEntryCard';
import { useSyncSummary } from './useSyncSummary';

export function SyncScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const summary = useSyncSummary();
  const { outbox, uploads, problem } = useAppSelector(state => state.sync);
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const sync = useMutation({ mutationFn: () => dispatch(synchronizeNow()) });
  const sendableEntries = new Set(listSendableEntries(outbox));
  const isEverythingSent = outbox.length === 0 && uploads.length === 0 && problem !== 'cursorAhead';

  const header = (
    <>
      <FeatureCard>
        <Box gap="xs">
          <Text variant="label" color="featureAccent">
            {summary}
          </Text>
          <Text variant="title" color="onFeature">
            {isEverythingSent ? 'Everything is synced' : 'Saved on this phone'}
          </Text>
          <Text color="onFeatureSecondary">
            Inkroute works offline, and sends your changes to your other devices whenever it can.
          </Text>
        </Box>
      </FeatureCard>
      {problem && <Banner {...SYNC_PROBLEM_BANNERS[problem]} />}
      {rejectedEntries.map(entry => (
        <RejectedEntryCard key={entry.changeset.id} entry={entry} />
      ))}
    </>
  );
  return (
    <Screen
      title="Sync"
      isScrollable={false}
      footer={<Button label="Sync now" icon="sync" isBusy={sync.isPending} onPress={sync.mutate} />}
    >
      <GroupedList<OutboxEntry | PendingUpload>
        header={header}
        groups={[
          {
            key: 'changes',
            title: 'Waiting to sync',
            items: outbox.filter(entry => entry.rejection === null),
          },
          { key: 'files', title: 'Files to upload', items: uploads },
        ]}
        getKey={item => ('changeset' in item ? item.changeset.id : item.attachmentId)}
        renderItem={item =>
          'changeset' in item ? (
            <WaitingEntryRow entry={item} isHeld={!sendableEntries.has(item)} />
          ) : (
            <UploadRow upload={item} />
          )
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

function WaitingEntryRow({ entry, isHeld }: { entry: OutboxEntry; isHeld: boolean }): ReactElement {
  const today = useToday();
  return (
    <ListRow
      title={entry.label}
      subtitle={
        isHeld ? 'Depends on a change above' : formatRelativeDateTime(entry.changeset.updatedAt, today)
      }
      leading={<IconTile name="cloud-upload" tone={isHeld ? 'warning' : 'info'} />}
      trailing={isHeld && <Badge label="On hold" tone="warning" />}
    />
  );
}

function UploadRow({ upload }: { upload: PendingUpload }): ReactElement {
  const attachment = useRow('attachments', upload.attachmentId);
  return attachment ? (
    <AttachmentRow attachment={attachment} />
  ) : (
    <ListRow title="A removed file" subtitle="It won’t be uploaded" />
  );
}
