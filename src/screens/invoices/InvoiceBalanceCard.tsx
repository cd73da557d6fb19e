import type { ReactElement } from 'react';

import { Amount, Box, FeatureCard, Row, SegmentBar, Text } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import {
  describeDueDate,
  INVOICE_STATUS_LABELS,
  type InvoiceSummary,
  isInvoiceIssued,
  isInvoiceOpen,
  isInvoiceOverdue,
} from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import type { CalendarDate } from '../../types/records';

export function InvoiceBalanceCard({
  summary,
  today,
}: {
  summary: InvoiceSummary;
  today: CalendarDate;
}): ReactElement {
  const { invoice, status, totalCents, paidCents, balanceCents, dueDate } = summary;
  const isOpen = isInvoiceOpen(summary);
  const isOverdue = isInvoiceOverdue(summary, today);
  return (
    <FeatureCard gap="s">
      <Box>
        <Text variant="label" color={isOverdue || status === 'void' ? 'featureDanger' : 'featureAccent'}>
          {joinDetails(INVOICE_STATUS_LABELS[status], isOverdue && describeDueDate(summary, today))}
        </Text>
        <Row alignItems="baseline" gap="s" flexWrap="wrap" rowGap="none">
          <Amount variant="display" color="onFeature">
            {formatMoney(isOpen ? balanceCents : totalCents)}
          </Amount>
          <Text variant="caption" color="onFeatureSecondary">
            {isOpen ? 'balance' : 'total'}
          </Text>
        </Row>
      </Box>
      {isInvoiceIssued(summary) && (
        <SegmentBar
          emptyColor="featureOverlay"
          segments={[
            { value: paidCents, color: 'featureAccent' },
            { value: balanceCents, color: 'featureOverlay' },
          ]}
        />
      )}
      <Text variant="caption" color="onFeatureSecondary">
        {joinDetails(
          paidCents > 0
            ? `${formatMoney(paidCents)} of ${formatMoney(totalCents)} paid`
            : `Issued ${formatShortDate(invoice.issueDate, today)}`,
          `Due ${formatShortDate(dueDate, today)}`,
        )}
      </Text>
    </FeatureCard>
  );
}
