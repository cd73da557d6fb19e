import type { ReactElement } from 'react';

import { MissingRecordScreen, RowSyncBanner, SyncRefreshControl } from '../../components/common';
import { Banner, Box, Button, Screen, Section, Touchable } from '../../components/ui';
import { formatInvoiceNumber, isInvoiceOpen, isInvoiceOverdue } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectInvoiceSummary } from '../../store/selectors/invoices';
import { selectProfile } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceBalanceCard } from './InvoiceBalanceCard';
import { InvoiceLinks, InvoicePayments } from './InvoiceLinks';
import { InvoiceMenu } from './InvoiceMenu';
import { RecipientEmailSheet } from './RecipientEmailSheet';
import { ShareInvoiceButton } from './ShareInvoiceButton';
import { useInvoiceDelivery } from './useInvoiceDelivery';
import { useInvoiceHtml } from './useInvoiceHtml';

export function InvoiceDetailScreen({ navigation, route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { invoiceId } = route.params;
  const today = useToday();
  const { HtmlPreview } = useServices();
  const summary = useAppSelector(state => selectInvoiceSummary(state, invoiceId));
  const hasPaymentInstructions = useAppSelector(state => selectProfile(state).paymentInstructions !== '');
  const html = useInvoiceHtml(invoiceId);
  const delivery = useInvoiceDelivery(invoiceId);
  if (!summary) {
    return <MissingRecordScreen title="Invoice" noun="invoice" />;
  }
  const isDraft = summary.status === 'draft';
  const openPreview = (): void => navigation.navigate('InvoicePreview', { invoiceId });

  const draftFooter = isDraft && (
    <>
      <Button
        label={`Send invoice · ${formatMoney(summary.totalCents)}`}
        icon="send"
        isBusy={delivery.isSending}
        onPress={delivery.send}
      />
      <Button
        label="Mark as sent"
        variant="secondary"
        isDisabled={delivery.isSending}
        onPress={delivery.markSent}
      />
    </>
  );
  // A reminder confirms its address first, because its button replaces "Mark as sent" between the taps of a double tap.
  const openFooter = isInvoiceOpen(summary) && (
    <>
      <Button
        label="Record payment"
        icon="payments"
        onPress={() => navigation.navigate('RecordPayment', { invoiceId })}
      />
      {isInvoiceOverdue(summary, today) && (
        <Button
          label="Send a reminder"
          icon="send"
          variant="secondary"
          isBusy={delivery.isSending}
          onPress={delivery.askForEmail}
        />
      )}
    </>
  );
  const actions = (
    <>
      <ShareInvoiceButton invoiceId={invoiceId} />
      {summary.status !== 'void' && <InvoiceMenu summary={summary} onEmail={delivery.askForEmail} />}
    </>
  );
  return (
    <Screen
      title={formatInvoiceNumber(summary.invoice)}
      actions={actions}
      footer={draftFooter || openFooter}
      refreshControl={<SyncRefreshControl />}
    >
      {delivery.errorMessage ? (
        <Banner tone="danger" icon="error" title="The email wasn’t sent" message={delivery.errorMessage} />
      ) : (
        <RowSyncBanner rowId={invoiceId} />
      )}
      <InvoiceBalanceCard summary={summary} today={today} />
      {isDraft && today > summary.dueDate && (
        <Banner
          tone="warning"
          icon="event-busy"
          title="Its due date has passed"
          message="Change the issue date, or it arrives overdue."
          actionLabel="Edit"
          onPress={() => navigation.navigate('InvoiceEditor', { invoiceId })}
        />
      )}
      <InvoiceLinks invoice={summary.invoice} today={today} />
      <InvoicePayments summary={summary} today={today} />
      {isDraft && !hasPaymentInstructions && (
        <Banner
          tone="info"
          icon="account-balance"
          title="Tell them how to pay you"
          actionLabel="Add"
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      )}
      <Section title="Preview" action={{ label: 'Open', onPress: openPreview }}>
        <Box
          height={440}
          bg="paper"
          borderRadius="card"
          borderWidth={1}
          borderColor="border"
          overflow="hidden"
        >
          <HtmlPreview html={html} title="Invoice preview" />
          <Touchable
            aria-label="Open the preview"
            onPress={openPreview}
            position="absolute"
            width="100%"
            height="100%"
          />
        </Box>
      </Section>
      {delivery.isAskingForEmail && (
        <RecipientEmailSheet
          initialEmail={delivery.email}
          onSend={delivery.sendTo}
          onClose={delivery.cancelAskingForEmail}
        />
      )}
    </Screen>
  );
}
