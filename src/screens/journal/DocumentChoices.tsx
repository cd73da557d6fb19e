import { type ReactElement, useState } from 'react';

import { ChipField, type FieldBinding, FieldError, TextField, useForm } from '../../components/form';
import {
  Box,
  Button,
  CheckRow,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  Sheet,
  toOptions,
} from '../../components/ui';
import { ACT_TYPE_LABELS } from '../../domain/journal/entryFields';
import { documentSchema } from '../../domain/journal/entryForm';
import { type DocumentChoice, replaceDocumentChoice } from '../../domain/journal/signingForm';
import type { NotarizedDocument } from '../../domain/journal/usualDocuments';

const BLANK_DOCUMENT: NotarizedDocument = { docTitle: '', actType: 'acknowledgment' };

/** The usual documents of a package, to tick. A title and its act can be changed, and others added. */
export function DocumentChoices({
  value: choices,
  onChange,
  error,
}: FieldBinding<DocumentChoice[]>): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const selectedCount = choices.filter(choice => choice.isSelected).length;
  return (
    <Section title="Documents notarized" detail={selectedCount > 0 ? `${selectedCount} ticked` : undefined}>
      <FieldError message={error} />
      <ListCard>
        {choices.map((choice, index) => (
          <Row key={index} gap="s">
            <Box flex={1}>
              <CheckRow
                title={choice.docTitle}
                subtitle={ACT_TYPE_LABELS[choice.actType]}
                value={choice.isSelected}
                onChange={isSelected =>
                  onChange(replaceDocumentChoice(choices, index, { ...choice, isSelected }))
                }
              />
            </Box>
            <IconButton
              icon="edit"
              label={`Change ${choice.docTitle}`}
              variant="plain"
              color="textSecondary"
              onPress={() => setEditedIndex(index)}
            />
          </Row>
        ))}
        <ListRow
          title="Another document"
          leading={<IconTile name="add" tone="primary" />}
          onPress={() => setEditedIndex(choices.length)}
        />
      </ListCard>
      {editedIndex !== null && (
        <Sheet title="Document" onClose={() => setEditedIndex(null)}>
          <DocumentForm
            initialValues={choices[editedIndex] ?? BLANK_DOCUMENT}
            onSubmit={document => {
              onChange(replaceDocumentChoice(choices, editedIndex, { ...document, isSelected: true }));
              setEditedIndex(null);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

function DocumentForm(options: {
  initialValues: NotarizedDocument;
  onSubmit(document: NotarizedDocument): void;
}): ReactElement {
  const form = useForm({ ...options, schema: documentSchema, showsErrorToast: false });
  return (
    <>
      <TextField label="Title" kind="name" {...form.bindField('docTitle')} />
      <ChipField
        label="Act"
        options={toOptions(ACT_TYPE_LABELS)}
        hint="Go by the certificate’s wording."
        {...form.bindField('actType')}
      />
      <Button label="Use this document" onPress={form.submit} />
    </>
  );
}
