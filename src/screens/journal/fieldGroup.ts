import type { Form } from '../../components/form';

/** One object inside a form's values, such as a signer, bound like a form of its own. */
export type FieldGroup<Values> = Pick<Form<Values>, 'values' | 'bindField'>;

/** path is where the schema reports the group's errors, such as `signers.0`. */
export function bindFieldGroup<Values>(
  form: Pick<Form<unknown>, 'getError'>,
  path: string,
  { value: values, onChange }: { value: Values; onChange(values: Values): void },
): FieldGroup<Values> {
  return {
    values,
    bindField: name => ({
      value: values[name],
      error: form.getError(`${path}.${name}`),
      onChange: value => onChange({ ...values, [name]: value }),
    }),
  };
}
