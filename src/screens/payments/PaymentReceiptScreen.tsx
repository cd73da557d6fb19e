import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';

import { MissingRecordScreen, RowSyncBanner, SuccessHeader, useToast } from '../../components/common';
import { Amount, Button, IconTile, ListCard, ListRow, Screen } from '../../components/ui';
import { formatDate } from '../../domain/dates';
import { describeInvoice, getRecipient } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { type Deposit, describePaymentMethod, listDeposits } from '../../domain/payments/deposit';
import { joinDetails } from '../../domain/text';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { removeDeposit, shareReceipt } from '../../store/actions/payments';
import { selectInvoiceSummary } from '../../store/selectors/invoices';
import type { Payment } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

/** The result of recording a deposit, and later its detail screen. */
export function PaymentReceiptScreen({
  navigation,
  route: {
    params: { depositId },
  },
}: ScreenProps<'PaymentReceipt'>): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast, showError, runAction } = useToast();
  const payments = useAppSelector(state => state.tables.payments.byId);
  const [deposit] = useMemo(
    () => listDeposits([...payments.values()].filter(payment => payment.depositId === depositId)),
    [payments, depositId],
  );
  const firstPayment = deposit?.payments[0];
  const invoice = useRow('invoices', firstPayment?.invoiceId);
  const company = useRow('companies', invoice?.companyId);
  const sharing = useMutation({
    mutationFn: (shared: Deposit) => dispatch(shareReceipt(shared)),
    onError: showError,
  });
  if (!deposit || !firstPayment) {
    return <MissingRecordScreen title="Payment" noun="payment" />;
  }

  function removePayment(removed: Deposit): void {
    showToast({
      message: `${formatMoney(removed.amountCents)} is owed again`,
      onUndo: dispatch(removeDeposit(removed)),
    });
    navigation.goBack();
  }

  const footer = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button
        label="Share a receipt"
        icon="ios-share"
        variant="secondary"
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(deposit)}
      />
    </>
  );
  return (
    <Screen title="" navigationButton="close" footer={footer}>
      <SuccessHeader
        title={`${formatMoney(deposit.amountCents)} received`}
        subtitle={joinDetails(
          invoice && getRecipient(invoice, company).name,
          describePaymentMethod(deposit),
          formatDate(deposit.receivedOn),
        )}
      />
      <RowSyncBanner rowId={firstPayment.id} />
      <ListCard>
        {deposit.payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
      <Button
        label="Remove this payment"
        variant="plain"
        size="small"
        onPress={() => runAction(() => removePayment(deposit))}
      />
    </Screen>
  );
}

function PaymentRow({ payment }: { payment: Payment }): ReactElement | null {
  const summary = useAppSelector(state => selectInvoiceSummary(state, payment.invoiceId));
  const openInvoice = useOpenRecord(payment.invoiceId);
  if (!summary || !openInvoice) {
    return null;
  }
  const isPaid = summary.status === 'paid';
  return (
    <ListRow
      title={describeInvoice(summary.invoice)}
      subtitle={isPaid ? 'Paid in full' : `${formatMoney(summary.balanceCents)} still owed`}
      leading={
        isPaid ? <IconTile name="check" tone="primary" /> : <IconTile name="timelapse" tone="warning" />
      }
      trailing={<Amount>{formatMoney(payment.amountCents)}</Amount>}
      onPress={openInvoice}
    />
  );
}
