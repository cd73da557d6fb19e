import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowSyncBadge } from '../../components/common';
import { Amount, Avatar, Badge, ListRow } from '../../components/ui';
import {
  describeDueDate,
  describeInvoice,
  getRecipient,
  INVOICE_STATUS_LABELS,
  type InvoiceStatus,
  type InvoiceSummary,
  isInvoiceOpen,
  isInvoiceOverdue,
} from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { useRow } from '../../hooks/useStore';
import type { Tone } from '../../theme/colors';
import type { CalendarDate } from '../../types/records';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'info',
  sent: 'neutral',
  partial: 'warning',
  paid: 'primary',
  void: 'neutral',
};

/** An open invoice shows its balance and due date. Any other shows its total and status. */
export function InvoiceRow({
  summary,
  today,
}: {
  summary: InvoiceSummary;
  today: CalendarDate;
}): ReactElement {
  const navigation = useNavigation();
  const { invoice, status } = summary;
  const { name } = getRecipient(invoice, useRow('companies', invoice.companyId));
  const isOpen = isInvoiceOpen(summary);
  return (
    <ListRow
      title={name}
      subtitle={describeInvoice(invoice)}
      leading={<Avatar name={name} />}
      trailing={<Amount>{formatMoney(isOpen ? summary.balanceCents : summary.totalCents)}</Amount>}
      badge={
        <RowSyncBadge rowId={invoice.id}>
          <Badge
            label={isOpen ? describeDueDate(summary, today) : INVOICE_STATUS_LABELS[status]}
            tone={isInvoiceOverdue(summary, today) ? 'danger' : STATUS_TONES[status]}
          />
        </RowSyncBadge>
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
