import type { ReactElement } from 'react';

import { IconTile, type IconName, ListCard, ListRow, Screen, Text } from '../../components/ui';
import { getChecklistLabels } from '../../domain/checkIn/checklists';
import { listKeys } from '../../domain/collections';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { formatCount, joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectChecklistTemplates } from '../../store/selectors/settings';
import type { DocumentType } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const ICONS: Record<DocumentType, IconName> = {
  refinance: 'autorenew',
  heloc: 'account-balance',
  purchase: 'vpn-key',
  seller: 'sell',
  reverse_mortgage: 'home',
  loan_modification: 'edit-document',
  general: 'description',
};

export function ChecklistTemplatesScreen({ navigation }: ScreenProps<'ChecklistTemplates'>): ReactElement {
  const templates = useAppSelector(selectChecklistTemplates);
  return (
    <Screen title="Checklists">
      <Text color="textSecondary">Appointment mode shows the checklist for the kind of signing.</Text>
      <ListCard>
        {listKeys(DOCUMENT_TYPE_LABELS).map(docType => {
          const isEdited = templates.some(template => template.docType === docType);
          const stepCount = getChecklistLabels(templates, docType).length;
          return (
            <ListRow
              key={docType}
              title={DOCUMENT_TYPE_LABELS[docType]}
              subtitle={joinDetails(formatCount(stepCount, 'step'), isEdited ? 'your own' : 'standard')}
              leading={<IconTile name={ICONS[docType]} tone={isEdited ? 'purple' : 'primary'} />}
              onPress={() => navigation.navigate('ChecklistTemplate', { docType })}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
