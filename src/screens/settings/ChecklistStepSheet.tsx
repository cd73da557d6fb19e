import type { ReactElement } from 'react';
import { z } from 'zod';

import { useToast } from '../../components/common';
import { TextField, useForm } from '../../components/form';
import { Button, IconButton, Row, Sheet, Text } from '../../components/ui';
import { createStepSchema, insertStep } from '../../domain/profile/checklistSteps';
import { useAppDispatch } from '../../hooks/useStore';
import { saveChecklistTemplate } from '../../store/actions/checklistTemplates';
import type { DocumentType } from '../../types/api';

interface ChecklistStepProps {
  docType: DocumentType;
  labels: string[];
  /** Null for a new step. */
  editedLabel: string | null;
  onClose(): void;
}

export function ChecklistStepSheet(props: ChecklistStepProps): ReactElement {
  return (
    <Sheet title={props.editedLabel === null ? 'New step' : 'Edit step'} onClose={props.onClose}>
      <ChecklistStepForm {...props} />
    </Sheet>
  );
}

function ChecklistStepForm({ docType, labels, editedLabel, onClose }: ChecklistStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const otherLabels = labels.filter(label => label !== editedLabel);
  const saveLabels = (newLabels: string[]): void => dispatch(saveChecklistTemplate(docType, newLabels));
  const form = useForm({
    initialValues: {
      label: editedLabel ?? '',
      index: editedLabel === null ? labels.length : labels.indexOf(editedLabel),
    },
    schema: z.object({ label: createStepSchema(otherLabels), index: z.number() }),
    onSubmit(step) {
      saveLabels(insertStep(otherLabels, step.index, step.label));
      onClose();
    },
  });
  const { index } = form.values;

  function removeStep(): void {
    saveLabels(otherLabels);
    onClose();
    showToast({ message: 'Step removed', onUndo: () => saveLabels(labels) });
  }

  return (
    <>
      <TextField
        label="What to do"
        kind="multiline"
        placeholder="Bring a blue pen"
        {...form.bindField('label')}
      />
      <Row gap="s">
        <Text variant="bodyStrong" flex={1} aria-live="polite">
          Step {index + 1} of {otherLabels.length + 1}
        </Text>
        <IconButton
          icon="arrow-upward"
          label="Move up"
          isDisabled={index === 0}
          onPress={() => form.setValues({ index: index - 1 })}
        />
        <IconButton
          icon="arrow-downward"
          label="Move down"
          isDisabled={index >= otherLabels.length}
          onPress={() => form.setValues({ index: index + 1 })}
        />
      </Row>
      <Button label="Save step" onPress={form.submit} />
      {editedLabel !== null && (
        <Button label="Remove step" variant="danger" onPress={() => runAction(removeStep)} />
      )}
    </>
  );
}
