import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useConfirm } from '../../components/common';
import { BareInput, DateField, FieldError, TextField, useDiscardGuard, useForm } from '../../components/form';
import { Box, ChipGroup, Columns, Row, Screen, SlideToConfirm, Text, toOptions } from '../../components/ui';
import { createTextSchema, positiveMoneySchema } from '../../domain/fieldSchemas';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { formatMoney, formatPlainMoney, parseMoney } from '../../domain/money';
import { findDepositProblem, matchDeposit } from '../../domain/payments/allocation';
import { PAYMENT_METHOD_LABELS } from '../../domain/payments/deposit';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { recordDeposit } from '../../store/actions/payments';
import { FONTS } from '../../theme/theme';
import type { PaymentMethod } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import { DepositAllocation } from './DepositAllocation';

const schema = z.object({
  amount: positiveMoneySchema,
  method: z.custom<PaymentMethod>(),
  receivedOn: z.string(),
  reference: createTextSchema(FIELD_LIMITS.Payment.reference),
});

interface DepositFormProps {
  payerName: string;
  /** The payer's unpaid invoices, earliest due date first. */
  invoices: readonly InvoiceSummary[];
  initialInvoiceId: string | undefined;
  onRecorded(depositId: string): void;
}

export function DepositForm({
  payerName,
  invoices,
  initialInvoiceId,
  onRecorded,
}: DepositFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const today = useToday();
  const initialInvoice = invoices.find(({ invoice }) => invoice.id === initialInvoiceId);
  /** Null until the user ticks for themselves. Until then the ticks follow the suggestion. */
  const [chosenIds, setChosenIds] = useState(initialInvoice ? [initialInvoice.invoice.id] : null);
  const form = useForm({
    initialValues: {
      amount: initialInvoice ? formatPlainMoney(initialInvoice.balanceCents) : '',
      method: 'check',
      receivedOn: today,
      reference: '',
    },
    schema,
    onSubmit({ amount, ...details }): void {
      onRecorded(
        dispatch(
          recordDeposit(
            selectedInvoices.map(({ invoice }) => invoice.id),
            amount,
            details,
          ),
        ),
      );
    },
  });
  useDiscardGuard(form);

  const amountCents = parseMoney(form.values.amount) ?? 0;
  const match = useMemo(() => matchDeposit(amountCents, invoices), [amountCents, invoices]);
  const onlyInvoice = invoices.length === 1 ? invoices : [];
  const suggestedInvoices = match.kind === 'exact' ? match.invoices : onlyInvoice;
  const selectedInvoices: readonly InvoiceSummary[] = chosenIds
    ? invoices.filter(({ invoice }) => chosenIds.includes(invoice.id))
    : suggestedInvoices;
  const problem = findDepositProblem(amountCents, selectedInvoices);

  async function confirmAndSubmit(): Promise<void> {
    const message = `${formatMoney(amountCents)} from ${payerName}.`;
    // An invalid form needs no confirmation: submitting it shows what is wrong.
    if (
      amountCents === 0 ||
      problem ||
      (await confirm({ title: 'Record this payment?', message, confirmLabel: 'Record payment' }))
    ) {
      form.submit();
    }
  }

  return (
    <Screen
      title="Record payment"
      navigationButton="close"
      footer={
        <SlideToConfirm
          label={`Slide to record ${formatMoney(amountCents)}`}
          onConfirm={form.submit}
          onPress={confirmAndSubmit}
        />
      }
    >
      <Box alignItems="center">
        <Text variant="label" textAlign="center">
          From {payerName}
        </Text>
        <Row alignSelf="stretch">
          <BareInput
            aria-label="Amount"
            inputMode="decimal"
            placeholder="$0.00"
            autoFocus={!initialInvoice}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            value={form.values.amount && `$${form.values.amount}`}
            onChangeText={text => form.setValues({ amount: text.replaceAll('$', '') })}
            style={styles.amount}
          />
        </Row>
        <FieldError
          message={form.getError('amount') ?? (selectedInvoices.length > 0 && problem ? problem : undefined)}
        />
      </Box>
      <ChipGroup
        label="Paid by"
        options={toOptions(PAYMENT_METHOD_LABELS)}
        isScrollable
        value={form.values.method}
        onChange={method => form.setValues({ method })}
      />
      <Columns>
        <DateField label="Received" {...form.bindField('receivedOn')} />
        <TextField
          label={form.values.method === 'check' ? 'Check number' : 'Reference'}
          kind="code"
          {...form.bindField('reference')}
        />
      </Columns>
      <DepositAllocation
        amountCents={amountCents}
        invoices={invoices}
        selectedInvoices={selectedInvoices}
        match={match}
        today={today}
        onChoose={setChosenIds}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 64, fontFamily: FONTS.extraBold, fontSize: 44, textAlign: 'center' },
});
