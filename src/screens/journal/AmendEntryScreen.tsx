import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '../../components/common';
import { toEntryFormValues } from '../../domain/journal/entryForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { amendEntry } from '../../store/actions/journal';
import { selectJournalItem } from '../../store/selectors/journal';
import type { ScreenProps } from '../../types/navigation';
import { EntryForm } from './EntryForm';

export function AmendEntryScreen({ navigation, route }: ScreenProps<'JournalAmendment'>): ReactElement {
  const { entryId } = route.params;
  const dispatch = useAppDispatch();
  const [initialFields] = useState(useAppSelector(state => selectJournalItem(state, entryId)?.content));
  if (!initialFields) {
    return <MissingRecordScreen title="Amend entry" noun="entry" />;
  }
  return (
    <EntryForm
      initialValues={toEntryFormValues(initialFields)}
      amendedFields={initialFields}
      onSubmit={async input => {
        await dispatch(amendEntry(entryId, { ...input, initialFields }));
        navigation.goBack();
      }}
    />
  );
}
