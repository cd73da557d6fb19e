import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowSyncBadge } from '../../components/common';
import { Badge, Box, Icon, ListRow, Text } from '../../components/ui';
import { formatTime } from '../../domain/dates';
import { ACT_TYPE_LABELS } from '../../domain/journal/entryFields';
import { getSyncRowId, type JournalItem } from '../../domain/journal/journalItem';
import { type Mismatch, MISMATCH_MESSAGES } from '../../domain/journal/verification';
import { joinDetails } from '../../domain/text';

export const UNREADABLE_ENTRY_TITLE = 'Unreadable entry';

/** With mismatch, the row says what is wrong in place of the document. */
export function EntryRow({ item, mismatch }: { item: JournalItem; mismatch?: Mismatch }): ReactElement {
  const navigation = useNavigation();
  const { entry, chain, content, performedTime } = item;
  const row = {
    title: content?.signerName ?? UNREADABLE_ENTRY_TITLE,
    leading: <EntryNumberTile seq={entry.seq} />,
    onPress: () => navigation.navigate('JournalEntry', { entryId: entry.id }),
  };
  if (mismatch || !content) {
    return (
      <ListRow {...row} subtitle={MISMATCH_MESSAGES[mismatch ?? 'brokenChain']} subtitleColor="danger" />
    );
  }
  const isAmended = chain.length > 1;
  return (
    <ListRow
      {...row}
      subtitle={joinDetails(content.docTitle, !isAmended && ACT_TYPE_LABELS[content.actType])}
      trailing={
        <RowSyncBadge rowId={getSyncRowId(item)}>
          {isAmended ? (
            <Badge label="Amended" tone="info" />
          ) : (
            <Text variant="caption">{formatTime(performedTime)}</Text>
          )}
        </RowSyncBadge>
      }
    />
  );
}

function EntryNumberTile({ seq }: { seq: number | null }): ReactElement {
  return (
    <Box
      minWidth={40}
      height={40}
      px="xs"
      borderRadius="input"
      bg="surfaceMuted"
      alignItems="center"
      justifyContent="center"
    >
      {seq === null ? (
        <Icon name="schedule" size={20} color="textSecondary" />
      ) : (
        <Text variant="captionStrong" allowFontScaling={false}>
          {seq}
        </Text>
      )}
    </Box>
  );
}
