import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FormikValues, useFormik } from 'formik';
import { useContext, useRef, useState } from 'react';
import type { z } from 'zod';

import { UserError } from '../../domain/UserError';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';
import { IsInSheetContext } from '../ui';

/** The props that connect a field component to a form value. */
export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  bindField<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
  /** Returns the error at a dotted path, such as `lines.0.quantity`. */
  getError(path: string): string | undefined;
  setValues(values: Partial<Values>): void;
  submit(): void;
  /** True from the moment the current values are handed to onSubmit, unless it throws. */
  isSaved(): boolean;
}

interface FormOptions<Values, Output> {
  initialValues: NoInfer<Values>;
  schema: z.ZodType<Output, Values>;
  /** An error that it throws is shown to the user, and the form keeps its values. */
  onSubmit(output: Output): void | Promise<void>;
  /** False for a form that shows every error inline. */
  showsErrorToast?: boolean;
}

/** Formik with a zod schema. Errors appear after the first submit, and the same values are saved only once. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  showsErrorToast = true,
}: FormOptions<Values, Output>): Form<Values> {
  const { showError, hideError } = useToast();
  const isInSheet = useContext(IsInSheetContext);
  const [firstValues] = useState(initialValues);
  const isSavedRef = useRef(false);

  async function saveValues(values: Values): Promise<void> {
    const result = schema.safeParse(values);
    if (result.success) {
      isSavedRef.current = true;
      hideError();
      await onSubmit(result.data);
    } else if (!isInSheet) {
      // In a sheet every field is in sight, and the toast would cover them.
      throw new UserError('Check the fields marked in red.');
    }
  }

  async function submitValues(values: Values): Promise<void> {
    if (isSavedRef.current) {
      return;
    }
    try {
      await saveValues(values);
    } catch (error) {
      isSavedRef.current = false;
      if (showsErrorToast) {
        showError(error);
      }
    }
  }

  const formik = useFormik<Values>({ initialValues: firstValues, onSubmit: submitValues });
  // formik is a new object on every render, and these two functions are not.
  const { setFormikState, handleSubmit } = formik;
  const issues = formik.submitCount > 0 ? (schema.safeParse(formik.values).error?.issues ?? []) : [];

  function getError(path: string): string | undefined {
    return issues.find(issue => issue.path.join('.') === path)?.message;
  }

  function setValues(values: Partial<FormikValues>): void {
    isSavedRef.current = false;
    setFormikState(state => ({ ...state, values: { ...state.values, ...values } }));
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    bindField: name => ({
      value: formik.values[name],
      error: getError(name),
      onChange: value => setValues({ [name]: value }),
    }),
    getError,
    setValues,
    submit: () => handleSubmit(),
    isSaved: () => isSavedRef.current,
  };
}

/** Asks before the user leaves a screen whose form has unsaved edits, by any gesture or button. */
export function useDiscardGuard({ isDirty, isSaved }: Pick<Form<unknown>, 'isDirty' | 'isSaved'>): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved() ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
