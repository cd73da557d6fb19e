import type { ReactElement } from 'react';

import { RowSyncBadge } from '../../components/common';
import { Amount, Avatar, Badge, Icon, ListRow } from '../../components/ui';
import { COMPANY_KIND_LABELS } from '../../domain/companies/company';
import { computeCompanyFigures } from '../../domain/companies/companyFigures';
import { formatMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { useAppSelector, useChildRows } from '../../hooks/useStore';
import { selectUnpaidInvoicesByCompany } from '../../store/selectors/invoices';
import type { Company } from '../../types/api';
import type { CalendarDate } from '../../types/records';

/** A company with what it owes. */
export function CompanyRow({
  company,
  today,
  onPress,
}: {
  company: Company;
  today: CalendarDate;
  onPress(): void;
}): ReactElement {
  const orders = useChildRows('orders', company.id);
  const unpaidInvoices = useAppSelector(state => selectUnpaidInvoicesByCompany(state).get(company.id));
  const { outstandingCents, overdueCents } = computeCompanyFigures(unpaidInvoices ?? [], today);
  const balanceBadge =
    overdueCents > 0 ? <Badge label="Overdue" tone="danger" /> : <Badge label="Owed" tone="neutral" />;
  return (
    <ListRow
      title={company.name}
      subtitle={joinDetails(
        company.kind !== 'other' && COMPANY_KIND_LABELS[company.kind],
        formatCount(orders.length, 'order'),
      )}
      leading={<Avatar name={company.name} />}
      trailing={
        <>
          {outstandingCents > 0 && <Amount>{formatMoney(outstandingCents)}</Amount>}
          <RowSyncBadge rowId={company.id}>
            {outstandingCents > 0 ? balanceBadge : <Icon name="chevron-right" color="textSecondary" />}
          </RowSyncBadge>
        </>
      }
      onPress={onPress}
    />
  );
}
