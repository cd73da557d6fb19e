import type { ReactElement } from 'react';

import { ChipGroup, type ChipGroupProps } from '../ui';
import { Field, type FieldProps } from './Field';

export function ChipField<Value>({
  error,
  hint,
  ...chips
}: FieldProps & ChipGroupProps<Value>): ReactElement {
  return (
    <Field label={chips.label} error={error} hint={hint}>
      <ChipGroup {...chips} />
    </Field>
  );
}
