import { type ReactElement, useState } from 'react';

import { type FieldBinding, PickerField } from '../../components/form';
import { ActionSheet, type IconName, toOptions } from '../../components/ui';
import { ID_TYPE_LABELS } from '../../domain/journal/entryFields';
import type { IdType } from '../../types/api';

const LABEL = 'Identified by';
const ICONS: Record<IdType, IconName> = {
  drivers_license: 'directions-car',
  state_id: 'badge',
  passport: 'public',
  military_id: 'military-tech',
  other_document: 'credit-card',
  personal_knowledge: 'handshake',
  credible_witness: 'groups',
};

export function IdTypeField({ value, onChange }: FieldBinding<IdType>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField label={LABEL} text={ID_TYPE_LABELS[value]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={LABEL}
          onClose={() => setIsOpen(false)}
          actions={toOptions(ID_TYPE_LABELS).map(option => ({
            label: option.label,
            icon: ICONS[option.value],
            tone: option.value === value ? 'primary' : 'neutral',
            onPress: () => onChange(option.value),
          }))}
        />
      )}
    </>
  );
}
