import { type ReactElement, useMemo, useState } from 'react';

import { ChipField, TextField, useDiscardGuard, useForm } from '../../components/form';
import { Banner, Button, Screen, Section, toOptions } from '../../components/ui';
import { ACT_TYPE_LABELS, type EntryFields } from '../../domain/journal/entryFields';
import { createEntrySchema, type EntryFormValues, getIdDigitsMode } from '../../domain/journal/entryForm';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import type { PickedFile } from '../../services/files';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import { ActFields } from './ActFields';
import { bindFieldGroup } from './fieldGroup';
import { JournalNotice } from './JournalNotice';
import { PhotosField } from './PhotosField';
import { RecordSlider } from './RecordSlider';
import { SignerFields } from './SignerFields';

interface EntryFormProps {
  initialValues: EntryFormValues;
  /** The entry being amended. Without it, the form records a new one. */
  amendedFields?: EntryFields;
  onSubmit(input: { fields: EntryFields; reason: string; photoFiles: PickedFile[] }): Promise<void>;
}

export function EntryForm({ initialValues, amendedFields, onSubmit }: EntryFormProps): ReactElement {
  const today = useToday();
  const idDigitsMode = getIdDigitsMode(
    useAppSelector(selectHomeStateRequirements).idDigitsAllowed,
    amendedFields,
  );
  const schema = useMemo(
    () => createEntrySchema(idDigitsMode, today, amendedFields),
    [idDigitsMode, today, amendedFields],
  );
  const [photoFiles, setPhotoFiles] = useState<PickedFile[]>([]);
  const form = useForm({ initialValues, schema, onSubmit: output => onSubmit({ ...output, photoFiles }) });
  useDiscardGuard({ ...form, isDirty: form.isDirty || photoFiles.length > 0 });
  const validFields = schema.safeParse(form.values).data?.fields;

  const footer = amendedFields ? (
    <Button label="Record amendment" isBusy={form.isSubmitting} onPress={form.submit} />
  ) : (
    <RecordSlider entries={validFields ? [validFields] : []} onSubmit={form.submit} />
  );
  return (
    <Screen title={amendedFields ? 'Amend entry' : 'New entry'} navigationButton="close" footer={footer}>
      <JournalNotice />
      {amendedFields && (
        <TextField
          label="Reason"
          placeholder="Why you’re amending it"
          hint="The earlier version stays in the entry’s history."
          {...form.bindField('reason')}
        />
      )}
      {Boolean(amendedFields?.idLast4) && idDigitsMode === 'omitted' && (
        <Banner tone="info" icon="badge" title="The new version will leave the ID digits out" />
      )}
      <Section title="Signer">
        <SignerFields
          {...bindFieldGroup(form, 'signer', form.bindField('signer'))}
          idDigitsMode={idDigitsMode}
          performedOn={form.values.act.date}
        />
      </Section>
      <Section title="Notarial act">
        <TextField label="Document" kind="name" placeholder="Its title" {...form.bindField('docTitle')} />
        <ChipField label="Act" options={toOptions(ACT_TYPE_LABELS)} {...form.bindField('actType')} />
        <ActFields {...bindFieldGroup(form, 'act', form.bindField('act'))} feeLabel="Fee" />
      </Section>
      <PhotosField
        files={photoFiles}
        onChange={setPhotoFiles}
        recordedCount={amendedFields?.photos.length ?? 0}
      />
    </Screen>
  );
}
