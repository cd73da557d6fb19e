// The records that an invoice leads to: its company, its orders and its payments.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Amount, Avatar, Button, DateTile, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import { getLineAmountCents, getRecipient, type InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { listDeposits } from '../../domain/payments/deposit';
import { joinDetails } from '../../domain/text';
import { useRow } from '../../hooks/useStore';
import type { Invoice, InvoiceLine } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { DepositRow } from '../payments/DepositRow';

const COLLAPSED_LINE_COUNT = 4;

export function InvoiceLinks({ invoice, today }: { invoice: Invoice; today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const recipient = getRecipient(invoice, useRow('companies', invoice.companyId));
  const lines = isExpanded ? invoice.lines : invoice.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <ListCard>
      <ListRow
        title={recipient.name}
        subtitle={joinDetails(
          invoice.emailedAt && `Emailed ${formatShortDate(invoice.emailedAt, today)}`,
          recipient.email,
        )}
        leading={<Avatar name={recipient.name} size={44} />}
        onPress={() => navigation.navigate('CompanyDetail', { companyId: invoice.companyId })}
      />
      {lines.map((line, index) => (
        <LineRow key={index} line={line} issueDate={invoice.issueDate} />
      ))}
      {lines.length < invoice.lines.length && (
        <Button
          label={`Show all ${invoice.lines.length} lines`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

function LineRow({ line, issueDate }: { line: InvoiceLine; issueDate: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const order = useRow('orders', line.orderId);
  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails(
        line.signerNames.length > 0 && formatSignerNames(line.signerNames),
        line.quantity !== 1 && `${line.quantity} × ${formatMoney(line.unitPriceCents)}`,
      )}
      leading={<DateTile date={line.serviceDate ?? issueDate} />}
      trailing={<Amount>{formatMoney(getLineAmountCents(line))}</Amount>}
      onPress={order && (() => navigation.navigate('OrderDetail', { orderId: order.id }))}
    />
  );
}

export function InvoicePayments({
  summary: { invoice, payments },
  today,
}: {
  summary: InvoiceSummary;
  today: CalendarDate;
}): ReactElement | null {
  if (payments.length === 0 && invoice.writeOffCents === 0) {
    return null;
  }
  return (
    <Section title="Payments">
      <ListCard>
        {listDeposits(payments).map(deposit => (
          <DepositRow key={deposit.id} deposit={deposit} today={today} />
        ))}
        {invoice.writeOffCents > 0 && (
          <ListRow
            title="Written off"
            subtitle={invoice.writeOffReason}
            leading={<IconTile name="money-off" tone="neutral" />}
            trailing={<Amount>{formatMoney(invoice.writeOffCents)}</Amount>}
          />
        )}
      </ListCard>
    </Section>
  );
}
