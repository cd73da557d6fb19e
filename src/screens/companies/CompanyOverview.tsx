import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, BarChart, Card, Columns, KeyValueRow, ListCard, StatTile, Text } from '../../components/ui';
import { computeCompanyFigures, countOrdersByMonth } from '../../domain/companies/companyFigures';
import { toCalendarDate } from '../../domain/dates';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { formatNumber, sumBy } from '../../domain/numbers';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import type { CompanyLedger } from '../../store/selectors/companyLedger';
import type { Company } from '../../types/api';

/** A company's figures, volume and contact details. */
export function CompanyOverview({
  company,
  ledger,
}: {
  company: Company;
  ledger: CompanyLedger;
}): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const figures = computeCompanyFigures(ledger.invoices, toCalendarDate(now));
  const toInvoiceCents = sumBy(ledger.orders, order => order.toInvoiceCents);
  const isOverdue = figures.overdueCents > 0;
  return (
    <>
      <Columns>
        <StatTile
          label="Outstanding"
          value={formatMoney(figures.outstandingCents)}
          detail={isOverdue ? `${formatShortMoney(figures.overdueCents)} overdue` : 'Nothing overdue'}
          detailColor={isOverdue ? 'danger' : undefined}
        />
        <StatTile label="Pays in" {...describePaymentSpeed(figures.averageDaysToPay, company.termsDays)} />
      </Columns>
      <Columns>
        <StatTile
          label="Billed"
          value={formatShortMoney(figures.billedCents)}
          detail={formatCount(ledger.orders.length, 'order')}
        />
        <StatTile
          label="Paid"
          value={formatShortMoney(figures.paidCents)}
          detail={`${formatCount(figures.paidInvoiceCount, 'invoice')} in full`}
        />
      </Columns>
      {toInvoiceCents > 0 && (
        <Banner
          tone="warning"
          icon="receipt-long"
          title={`${formatMoney(toInvoiceCents)} to invoice`}
          actionLabel="Invoice"
          onPress={() => navigation.navigate('InvoiceEditor', { companyId: company.id })}
        />
      )}
      <Card>
        <Text variant="label">Orders by month</Text>
        <BarChart bars={countOrdersByMonth(ledger.orders, now)} formatValue={formatNumber} showsValues />
      </Card>
      <ListCard>
        {company.contactName !== '' && <KeyValueRow label="Contact" value={company.contactName} />}
        {company.phone !== '' && <KeyValueRow label="Phone" value={company.phone} />}
        {company.billingMethod === 'portal' ? (
          <KeyValueRow label="Billing" value="Through their portal" />
        ) : (
          <KeyValueRow label="Billing" value={company.billingEmail || 'No email yet'} />
        )}
        {company.notes !== '' && (
          <Text py="m" selectable>
            {company.notes}
          </Text>
        )}
      </ListCard>
    </>
  );
}

function describePaymentSpeed(
  averageDaysToPay: number | null,
  termsDays: number,
): { value: string; detail: string } {
  if (averageDaysToPay === null) {
    return { value: '–', detail: 'No paid invoice yet' };
  }
  const dayCount = Math.round(averageDaysToPay);
  return {
    value: formatCount(dayCount, 'day'),
    detail: dayCount > termsDays ? `${dayCount - termsDays} past your terms` : 'Within your terms',
  };
}
