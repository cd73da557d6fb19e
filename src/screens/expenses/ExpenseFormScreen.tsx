import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { MissingRecordScreen, useToast } from '../../components/common';
import { ChipField, DateField, TextField, useForm } from '../../components/form';
import { Columns, toOptions } from '../../components/ui';
import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/categories';
import {
  buildNewExpenseValues,
  expenseFormSchema,
  toExpenseFormValues,
} from '../../domain/expenses/expenseForm';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import type { PickedFile } from '../../services/files';
import { deleteExpense, saveExpense } from '../../store/actions/expenses';
import { selectRecentVendors } from '../../store/selectors/expenses';
import type { ScreenProps } from '../../types/navigation';
import { OrderField } from './OrderField';
import { ReceiptField } from './ReceiptField';
import { RecordFormScreen } from './RecordFormScreen';
import { SuggestionChips } from './SuggestionChips';

const schema = expenseFormSchema.extend({ newReceipts: z.custom<PickedFile[]>() });

export function ExpenseFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'ExpenseForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { showToast } = useToast();
  const [initialExpense] = useState(useRow('expenses', params.expenseId));
  const values = initialExpense
    ? toExpenseFormValues(initialExpense)
    : buildNewExpenseValues(params.orderId ?? null, today);
  const form = useForm({
    initialValues: { ...values, newReceipts: [] },
    schema,
    async onSubmit({ newReceipts, ...input }) {
      await dispatch(saveExpense(input, newReceipts, initialExpense));
      showToast({ message: 'Expense saved' });
      navigation.goBack();
    },
  });
  const recentVendors = useAppSelector(state => selectRecentVendors(state, form.values.category));
  if (params.expenseId && !initialExpense) {
    return <MissingRecordScreen title="Expense" noun="expense" />;
  }
  return (
    <RecordFormScreen
      noun="expense"
      form={form}
      savedRecord={initialExpense && { id: initialExpense.id, deleteAction: deleteExpense(initialExpense) }}
    >
      <Columns>
        <TextField label="Amount" kind="money" {...form.bindField('amount')} />
        <DateField label="Date" {...form.bindField('date')} />
      </Columns>
      <ChipField
        label="Category"
        options={toOptions(EXPENSE_CATEGORY_LABELS)}
        {...form.bindField('category')}
      />
      <TextField label="Vendor" kind="name" placeholder="Who you paid" {...form.bindField('vendor')} />
      <SuggestionChips suggestions={recentVendors} field={form.bindField('vendor')} />
      <ReceiptField expenseId={initialExpense?.id} {...form.bindField('newReceipts')} />
      <OrderField {...form.bindField('orderId')} />
      <TextField label="Notes" kind="multiline" {...form.bindField('notes')} />
    </RecordFormScreen>
  );
}
