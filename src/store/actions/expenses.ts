import { createRow, deleteRow, restoreRow, updateRow } from '../../domain/changes';
import type { ExpenseInput } from '../../domain/expenses/expenseForm';
import { createId } from '../../domain/ids';
import { formatMoney } from '../../domain/money';
import type { PickedFile } from '../../services/files';
import type { Expense } from '../../types/api';
import type { AppThunk } from '../store';
import { getChildRows } from '../tables';
import { listAttachmentChanges, saveWithAttachments } from './attachments';
import { requireRow } from './requireRow';

/** Creates an expense, or edits initialExpense, and attaches newReceipts to it. Resolves to its id. */
export function saveExpense(
  { amount, ...details }: ExpenseInput,
  newReceipts: readonly PickedFile[],
  initialExpense?: Expense,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { replica }) => {
    if (initialExpense) {
      requireRow(getState().tables.expenses.byId.get(initialExpense.id), 'expense');
    }
    const values = { ...details, amountCents: amount };
    const change = initialExpense
      ? updateRow('expenses', initialExpense, values)
      : createRow('expenses', createId(), values);
    const label = `${initialExpense ? 'Edited' : 'Added'} ${describeExpense(values)}`;
    await dispatch(
      saveWithAttachments(newReceipts, { parentType: 'expense', parentId: change.id }, receipts =>
        replica.commit(label, [change, ...listAttachmentChanges(receipts)]),
      ),
    );
    return change.id;
  };
}

/** Deletes an expense with its receipts, and returns the function that restores them all. */
export function deleteExpense(expense: Expense): AppThunk<() => void> {
  return (_dispatch, getState, { replica, services }) => {
    // A second deletion would find no receipts, and its Undo would restore the expense without them.
    requireRow(getState().tables.expenses.byId.get(expense.id), 'expense');
    const receipts = getChildRows(getState().tables.attachments, expense.id);
    const now = services.clock.now();
    replica.commit(`Deleted ${describeExpense(expense)}`, [
      deleteRow('expenses', expense.id, now),
      ...receipts.map(({ id }) => deleteRow('attachments', id, now)),
    ]);
    return () =>
      replica.commit(`Restored ${describeExpense(expense)}`, [
        restoreRow('expenses', expense.id),
        ...receipts.map(({ id }) => restoreRow('attachments', id)),
      ]);
  };
}

function describeExpense({ amountCents }: Pick<Expense, 'amountCents'>): string {
  return `the ${formatMoney(amountCents)} expense`;
}
