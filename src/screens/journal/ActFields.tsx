import type { ReactElement } from 'react';

import { DateField, TextField, TimeField } from '../../components/form';
import { Banner, Columns } from '../../components/ui';
import type { ActFormValues } from '../../domain/journal/entryForm';
import { describeExcessFee } from '../../domain/journal/warnings';
import { parseMoney } from '../../domain/money';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import type { FieldGroup } from './fieldGroup';

export function ActFields({
  values,
  bindField,
  feeLabel,
}: FieldGroup<ActFormValues> & { feeLabel: string }): ReactElement {
  const feeWarning = describeExcessFee(
    parseMoney(values.fee) ?? 0,
    useAppSelector(selectHomeStateRequirements),
  );
  return (
    <>
      <TextField label={feeLabel} kind="money" {...bindField('fee')} />
      {feeWarning !== null && <Banner tone="warning" icon="price-change" title={feeWarning} />}
      <Columns>
        <DateField label="Date" {...bindField('date')} />
        <TimeField label="Time" {...bindField('time')} />
      </Columns>
      <TextField label="Place" kind="address" placeholder="Where you notarized" {...bindField('address')} />
      <TextField label="Notes" kind="multiline" {...bindField('notes')} />
    </>
  );
}
