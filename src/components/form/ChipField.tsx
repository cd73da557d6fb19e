import type { ReactElement } from 'react';

import { Box, ChipGroup, type ChipGroupProps } from '../ui';
import { Field, InputField, type InputFieldProps } from './Field';

export function ChipField<Value>({
  error,
  hint,
  onConfirm,
  ...chips
}: InputFieldProps & ChipGroupProps<Value>): ReactElement {
  const field = { label: chips.label, error, hint };
  return onConfirm ? (
    <InputField {...field} onConfirm={onConfirm}>
      <Box flex={1} pl="s" py="xs">
        <ChipGroup {...chips} />
      </Box>
    </InputField>
  ) : (
    <Field {...field}>
      <ChipGroup {...chips} />
    </Field>
  );
}
