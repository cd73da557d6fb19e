import type { ReactElement } from 'react';

import { Icon, Row, Text } from '../../components/ui';
import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/categories';
import { formatMoney } from '../../domain/money';
import { getSigningName } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useChildRows, useRow } from '../../hooks/useStore';
import { deleteExpense } from '../../store/actions/expenses';
import type { Expense } from '../../types/api';
import { formatTotalAmount, MonthlyList, type MonthlyListProps } from './MonthlyList';
import { RecordRow } from './RecordRow';

export function ExpenseList(props: MonthlyListProps<Expense>): ReactElement {
  return (
    <MonthlyList
      {...props}
      formatMonthTotal={formatTotalAmount}
      renderItem={expense => <ExpenseRow expense={expense} />}
    />
  );
}

function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const order = useRow('orders', expense.orderId);
  const receipts = useChildRows('attachments', expense.id);
  const categoryLabel = EXPENSE_CATEGORY_LABELS[expense.category];
  const receiptNote = receipts.length > 0 && (
    <Row gap="none">
      <Icon name="attach-file" size={14} color="textSecondary" />
      <Text variant="caption">Receipt</Text>
    </Row>
  );
  return (
    <RecordRow
      noun="expense"
      record={expense}
      title={expense.vendor || categoryLabel}
      subtitle={joinDetails(
        expense.vendor && categoryLabel,
        order && getSigningName(order.signerNames),
        expense.notes,
      )}
      value={formatMoney(expense.amountCents)}
      note={receiptNote}
      deleteAction={deleteExpense(expense)}
    />
  );
}
