import type { ReactElement } from 'react';

import { describeErrorCode, useConfirm, useToast } from '../../components/common';
import { Box, Button, Card, IconTile, Row, Text } from '../../components/ui';
import { describeConflict } from '../../domain/journal/conflicts';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { discardConflictingText, keepConflictingText } from '../../store/actions/journalConflicts';
import { discardRejectedEntry, retryRejectedEntry } from '../../store/actions/sync';
import { findRejectedChange, type OutboxEntry } from '../../sync/outbox';

/** A change that the server refused, with its reason and the ways out. */
export function RejectedEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { runAction } = useToast();
  const openRecord = useOpenRecord(findRejectedChange(entry)?.id);
  const versionTable = useAppSelector(state => state.tables.journalVersions);
  const errorCode = entry.rejection?.code ?? 'internal';
  const journalConflict = describeConflict(errorCode, entry.changeset.changes, versionTable.byParentId);

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `“${entry.label}” is only on this phone. Discarding undoes it for good.`,
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(journalConflict ? discardConflictingText(entry) : discardRejectedEntry(entry));
    }
  }

  return (
    <Card>
      <Row alignItems="flex-start">
        <IconTile name="sync-problem" tone="danger" />
        <Box flex={1}>
          <Text variant="bodyStrong">{entry.label}</Text>
          <Text variant="caption" color="danger">
            {describeErrorCode(errorCode)}
          </Text>
        </Box>
      </Row>
      {journalConflict && (
        <>
          <Box p="m" gap="xxs" borderRadius="small" bg="surfaceMuted">
            <Text variant="label">What you wrote here</Text>
            <Text variant="caption" color="text" selectable>
              {journalConflict.text}
            </Text>
          </Box>
          <Button
            label={journalConflict.keepLabel}
            size="small"
            onPress={() => runAction(() => dispatch(keepConflictingText(entry)))}
          />
        </>
      )}
      <Row gap="s" flexWrap="wrap">
        {openRecord && (
          <Button
            label={journalConflict ? 'See entry' : 'Fix'}
            size="small"
            variant={journalConflict ? 'secondary' : 'primary'}
            isFlexible
            onPress={openRecord}
          />
        )}
        {!journalConflict && (
          <Button
            label="Retry"
            size="small"
            variant="secondary"
            isFlexible
            onPress={() => runAction(() => dispatch(retryRejectedEntry(entry)))}
          />
        )}
        <Button
          label="Discard"
          size="small"
          variant="danger"
          isFlexible
          onPress={() => runAction(discardEntry)}
        />
      </Row>
    </Card>
  );
}
