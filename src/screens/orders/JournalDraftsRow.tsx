import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, IconTile, ListRow } from '../../components/ui';
import { formatCount } from '../../domain/text';

export function JournalDraftsRow({
  orderId,
  draftCount,
}: {
  orderId: string;
  draftCount: number;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatCount(draftCount, 'journal draft')}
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
  );
}
