import type { ReactElement } from 'react';

import { type FieldBinding, type FieldProps, TextField } from '../../components/form';
import { insertDateSlashes } from '../../domain/journal/typedDate';

export function TypedDateField({ onChange, ...field }: FieldProps & FieldBinding<string>): ReactElement {
  return (
    <TextField
      kind="integer"
      placeholder="MM/DD/YYYY"
      onChange={text => onChange(insertDateSlashes(text))}
      {...field}
    />
  );
}
