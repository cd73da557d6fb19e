import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, IconTile, ListRow } from '../../components/ui';
import { describeDraftGroup, type DraftGroup } from '../../domain/journal/draftGroup';
import { formatCount } from '../../domain/text';
import type { CalendarDate } from '../../types/records';

export function DraftGroupRow({ group, today }: { group: DraftGroup; today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const openDrafts = (): void => navigation.navigate('JournalDrafts', { orderId: group.orderId });
  return (
    <ListRow
      title={`${formatCount(group.drafts.length, 'draft')} to finish`}
      subtitle={describeDraftGroup(group, today)}
      leading={<IconTile name="edit-note" tone="purple" />}
      action={<Button label="Finish" variant="tinted" size="small" onPress={openDrafts} />}
      onPress={openDrafts}
    />
  );
}
