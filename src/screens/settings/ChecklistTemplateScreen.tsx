import { type ReactElement, useState } from 'react';

import { EmptyState, useToast } from '../../components/common';
import { Box, Button, Icon, ListCard, ListRow, Screen, Text } from '../../components/ui';
import { getChecklistLabels } from '../../domain/checkIn/checklists';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteRows } from '../../store/actions/rows';
import { selectChecklistTemplates } from '../../store/selectors/settings';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { ScreenProps } from '../../types/navigation';
import { ChecklistStepSheet } from './ChecklistStepSheet';

const MAX_STEP_COUNT = FIELD_LIMITS.ChecklistTemplate.labels;

export function ChecklistTemplateScreen({ route }: ScreenProps<'ChecklistTemplate'>): ReactElement {
  const { docType } = route.params;
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const templates = useAppSelector(selectChecklistTemplates);
  const [stepSheet, setStepSheet] = useState<{ editedLabel: string | null } | null>(null);
  const labels = getChecklistLabels(templates, docType);
  const ownTemplate = templates.find(template => template.docType === docType);
  const isFull = labels.length >= MAX_STEP_COUNT;

  function deleteTemplate(templateId: string): void {
    const onUndo = dispatch(deleteRows('checklistTemplates', [templateId], 'your own checklist'));
    showToast({ message: 'Standard steps restored', onUndo });
  }

  return (
    <Screen
      title={DOCUMENT_TYPE_LABELS[docType]}
      overline="Checklist"
      footer={
        <Button
          label={isFull ? `${MAX_STEP_COUNT} steps is the limit` : 'Add a step'}
          icon="add"
          isDisabled={isFull}
          onPress={() => setStepSheet({ editedLabel: null })}
        />
      }
    >
      {labels.length === 0 ? (
        <EmptyState
          icon="checklist"
          title="No steps"
          message="Add steps of your own, or restore the standard ones below."
        />
      ) : (
        <>
          <Text color="textSecondary">
            Tap a step to edit, move or remove it. Signings you’ve started keep the steps they have.
          </Text>
          <ListCard>
            {labels.map((label, index) => (
              <ListRow
                key={label}
                title={label}
                leading={<StepNumber number={index + 1} />}
                trailing={<Icon name="edit" size={20} color="textSecondary" />}
                onPress={() => setStepSheet({ editedLabel: label })}
              />
            ))}
          </ListCard>
        </>
      )}
      {ownTemplate && (
        <Button
          label="Restore the standard steps"
          variant="plain"
          size="small"
          onPress={() => runAction(() => deleteTemplate(ownTemplate.id))}
        />
      )}
      {stepSheet && (
        <ChecklistStepSheet
          docType={docType}
          labels={labels}
          {...stepSheet}
          onClose={() => setStepSheet(null)}
        />
      )}
    </Screen>
  );
}

function StepNumber({ number }: { number: number }): ReactElement {
  return (
    <Box width={28} height={28} borderRadius="round" bg="primaryTint" justifyContent="center">
      <Text variant="smallButton" color="primary" textAlign="center" allowFontScaling={false}>
        {number}
      </Text>
    </Box>
  );
}
