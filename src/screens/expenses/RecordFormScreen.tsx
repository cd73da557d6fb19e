import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';

import { RowSyncBanner, useToast } from '../../components/common';
import { type Form, useDiscardGuard } from '../../components/form';
import { Button, Screen } from '../../components/ui';
import { type DeleteAction, type RecordNoun, useDeleteRecord } from './useDeleteRecord';

interface RecordFormScreenProps {
  noun: RecordNoun;
  form: Pick<Form<unknown>, 'isDirty' | 'isSaved' | 'isSubmitting' | 'submit'>;
  /** Undefined for a new record. */
  savedRecord: { id: string; deleteAction: DeleteAction } | undefined;
  children: ReactNode;
}

/** The frame of the trip and expense forms, with Save, Delete and the question about unsaved edits. */
export function RecordFormScreen({ noun, form, savedRecord, children }: RecordFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const isDeletedRef = useRef(false);
  const deleteRecord = useDeleteRecord(noun);
  const { runAction } = useToast();
  useDiscardGuard({ isDirty: form.isDirty, isSaved: () => form.isSaved() || isDeletedRef.current });

  function deleteAndClose(action: DeleteAction): void {
    if (!isDeletedRef.current) {
      deleteRecord(action);
      isDeletedRef.current = true;
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={`${savedRecord ? 'Edit' : 'New'} ${noun}`}
      navigationButton="close"
      footer={<Button label={`Save ${noun}`} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      {savedRecord && <RowSyncBanner rowId={savedRecord.id} />}
      {children}
      {savedRecord && (
        <Button
          label={`Delete ${noun}`}
          icon="delete-outline"
          variant="danger"
          onPress={() => runAction(() => deleteAndClose(savedRecord.deleteAction))}
        />
      )}
    </Screen>
  );
}
