import type { ReactElement, ReactNode } from 'react';

import { RowSyncBadge, useToast } from '../../components/common';
import { Amount, DateTile, ListRow, SwipeableRow } from '../../components/ui';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { Expense, Trip } from '../../types/api';
import { type DeleteAction, type RecordNoun, useDeleteRecord } from './useDeleteRecord';

interface RecordRowProps {
  noun: RecordNoun;
  record: Trip | Expense;
  title: string;
  subtitle: string;
  value: string;
  /** Shown below value. */
  note: ReactNode;
  deleteAction: DeleteAction;
}

/** A trip or an expense in a list. A tap opens its form, and a swipe shows Delete. */
export function RecordRow({
  noun,
  record,
  value,
  note,
  deleteAction,
  ...text
}: RecordRowProps): ReactElement {
  const openForm = useOpenRecord(record.id);
  const { runAction } = useToast();
  const deleteRecord = useDeleteRecord(noun);
  return (
    <SwipeableRow
      itemKey={record.id}
      actions={[
        {
          label: 'Delete',
          icon: 'delete-outline',
          tone: 'danger',
          onPress: () => runAction(() => deleteRecord(deleteAction)),
        },
      ]}
    >
      <ListRow
        {...text}
        leading={<DateTile date={record.date} />}
        trailing={
          <>
            <Amount>{value}</Amount>
            <RowSyncBadge rowId={record.id}>{note}</RowSyncBadge>
          </>
        }
        onPress={openForm ?? undefined}
      />
    </SwipeableRow>
  );
}
