import type { ReactElement } from 'react';

import { suggestActFields, toEntryFormValues } from '../../domain/journal/entryForm';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { recordEntry } from '../../store/actions/journal';
import { selectUsualActFee } from '../../store/selectors/journal';
import type { ScreenProps } from '../../types/navigation';
import { EntryForm } from './EntryForm';
import { JournalLoadGate } from './JournalLoadGate';

export function NewEntryScreen({ navigation, route }: ScreenProps<'JournalEntryForm'>): ReactElement {
  const { orderId } = route.params;
  const dispatch = useAppDispatch();
  const order = useRow('orders', orderId);
  const act = suggestActFields(order, useAppSelector(selectUsualActFee), useNow());
  return (
    <JournalLoadGate>
      <EntryForm
        initialValues={toEntryFormValues({ ...act, signerName: order?.signerNames[0] })}
        onSubmit={async ({ fields, photoFiles }) =>
          navigation.replace('JournalEntry', {
            entryId: await dispatch(recordEntry(fields, photoFiles, orderId)),
          })
        }
      />
    </JournalLoadGate>
  );
}
