import type { ReactElement } from 'react';
import { z } from 'zod';

import { TextField, useForm } from '../../components/form';
import { Button, Sheet, Text } from '../../components/ui';
import { createTextSchema, positiveMoneySchema } from '../../domain/fieldSchemas';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { formatPlainMoney } from '../../domain/money';
import { useAppDispatch } from '../../hooks/useStore';
import { writeOffBalance } from '../../store/actions/invoices';
import { FIELD_LIMITS } from '../../types/fieldLimits';

const schema = z.object({
  amount: positiveMoneySchema,
  reason: createTextSchema(FIELD_LIMITS.Invoice.writeOffReason, 'Say why, for your records'),
});

interface WriteOffProps {
  summary: InvoiceSummary;
  onClose(): void;
}

export function WriteOffSheet(props: WriteOffProps): ReactElement {
  return (
    <Sheet title="Write off" onClose={props.onClose}>
      <WriteOffForm {...props} />
    </Sheet>
  );
}

function WriteOffForm({ summary: { invoice, balanceCents }, onClose }: WriteOffProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: { amount: formatPlainMoney(balanceCents), reason: invoice.writeOffReason },
    schema,
    onSubmit({ amount, reason }) {
      dispatch(writeOffBalance(invoice.id, amount, reason));
      onClose();
    },
  });
  return (
    <>
      <Text color="textSecondary">
        For money you no longer expect. It lowers the invoice’s total and your income.
      </Text>
      <TextField label="Amount" kind="money" {...form.bindField('amount')} />
      <TextField label="Reason" placeholder="Fee cut for a missed initial" {...form.bindField('reason')} />
      <Button label="Write it off" onPress={form.submit} />
    </>
  );
}
