import { type ReactElement, useState } from 'react';

import { SuccessHeader } from '../../components/common';
import { Avatar, Button, ListCard, ListRow, Screen } from '../../components/ui';
import { groupBy } from '../../domain/collections';
import { type EntryFields, formatEntryCount } from '../../domain/journal/entryFields';
import type { ScreenProps } from '../../types/navigation';
import { JournalLoadGate } from './JournalLoadGate';
import { SigningForm } from './SigningForm';

/** Records a signing's entries, from its drafts or, during the appointment, before there are any. */
export function DraftsScreen({ navigation, route }: ScreenProps<'JournalDrafts'>): ReactElement {
  const [recordedEntries, setRecordedEntries] = useState<EntryFields[] | null>(null);
  if (!recordedEntries) {
    return (
      <JournalLoadGate>
        <SigningForm orderId={route.params.orderId} onRecorded={setRecordedEntries} />
      </JournalLoadGate>
    );
  }
  const footer = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button label="Open the journal" variant="secondary" onPress={() => navigation.popTo('Journal', {})} />
    </>
  );
  return (
    <Screen title="" navigationButton="close" footer={footer}>
      <SuccessHeader
        title={`${formatEntryCount(recordedEntries.length)} recorded`}
        subtitle="To correct one or add a photo, amend it."
      />
      <ListCard>
        {Array.from(
          groupBy(recordedEntries, fields => fields.signerName),
          ([signerName, entries]) => (
            <ListRow
              key={signerName}
              title={signerName}
              subtitle={formatEntryCount(entries.length)}
              leading={<Avatar name={signerName} />}
            />
          ),
        )}
      </ListCard>
    </Screen>
  );
}
