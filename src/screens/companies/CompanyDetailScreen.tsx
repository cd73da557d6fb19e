import { type ReactElement, useState } from 'react';

import {
  MissingRecordScreen,
  RowSyncBanner,
  SyncRefreshControl,
  useContactActions,
} from '../../components/common';
import {
  Avatar,
  Box,
  Button,
  Card,
  ChipGroup,
  GroupedList,
  IconButton,
  Row,
  Screen,
  Text,
  toOptions,
} from '../../components/ui';
import { COMPANY_KIND_LABELS, describeTerms } from '../../domain/companies/company';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import type { Deposit } from '../../domain/payments/deposit';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { selectCompanyLedger } from '../../store/selectors/companyLedger';
import type { ScreenProps } from '../../types/navigation';
import type { CalendarDate } from '../../types/records';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { OrderRow } from '../orders/OrderRow';
import { DepositRow } from '../payments/DepositRow';
import { CompanyOverview } from './CompanyOverview';
import { DeleteCompanyButton } from './DeleteCompanyButton';

type LedgerItem = Deposit | InvoiceSummary | OrderSummary;

const LEDGER_LABELS = { payments: 'Payments', invoices: 'Invoices', orders: 'Orders' };

export function CompanyDetailScreen({
  navigation,
  route: {
    params: { companyId },
  },
}: ScreenProps<'CompanyDetail'>): ReactElement {
  const today = useToday();
  const { callPhone, composeEmail } = useContactActions();
  const company = useRow('companies', companyId);
  const ledger = useAppSelector(state => selectCompanyLedger(state, companyId));
  const [ledgerName, setLedgerName] = useState<keyof typeof LEDGER_LABELS>('payments');
  if (!company) {
    return <MissingRecordScreen title="Company" noun="company" />;
  }
  const header = (
    <>
      <RowSyncBanner rowId={companyId} />
      <Row>
        <Avatar name={company.name} size={56} />
        <Box flex={1}>
          <Text role="heading" variant="title">
            {company.name}
          </Text>
          <Text color="textSecondary">
            {joinDetails(COMPANY_KIND_LABELS[company.kind], describeTerms(company.termsDays))}
          </Text>
        </Box>
      </Row>
      <Row gap="s" flexWrap="wrap">
        {company.phone !== '' && (
          <Button
            label="Call"
            icon="call"
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => callPhone(company.phone)}
          />
        )}
        {company.billingEmail !== '' && (
          <Button
            label="Email"
            icon="mail"
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => composeEmail(company.billingEmail)}
          />
        )}
        <Button
          label="Payment"
          icon="payments"
          variant="secondary"
          size="small"
          isFlexible
          onPress={() => navigation.navigate('RecordPayment', { companyId })}
        />
      </Row>
      <CompanyOverview company={company} ledger={ledger} />
      <ChipGroup
        label="History"
        options={toOptions(LEDGER_LABELS)}
        value={ledgerName}
        onChange={setLedgerName}
      />
    </>
  );
  const actions = (
    <>
      <IconButton
        icon="add"
        label="New order from this company"
        onPress={() => navigation.navigate('OrderForm', { companyId })}
      />
      <IconButton
        icon="edit"
        label="Edit company"
        onPress={() => navigation.navigate('CompanyForm', { companyId })}
      />
    </>
  );
  return (
    <Screen title="Company" isScrollable={false} actions={actions}>
      <GroupedList<LedgerItem>
        header={header}
        groups={[{ key: ledgerName, items: ledger[ledgerName] }]}
        getKey={getLedgerItemId}
        renderItem={item => <LedgerRow item={item} today={today} />}
        emptyState={
          <Card>
            <Text color="textSecondary" textAlign="center">
              No {ledgerName} for this company yet.
            </Text>
            {ledger.orders.length === 0 && ledger.invoices.length === 0 && (
              <DeleteCompanyButton company={company} />
            )}
          </Card>
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

function LedgerRow({ item, today }: { item: LedgerItem; today: CalendarDate }): ReactElement {
  if ('order' in item) {
    return <OrderRow summary={item} today={today} />;
  }
  return 'invoice' in item ? (
    <InvoiceRow summary={item} today={today} />
  ) : (
    <DepositRow deposit={item} today={today} />
  );
}

function getLedgerItemId(item: LedgerItem): string {
  if ('order' in item) {
    return item.order.id;
  }
  return 'invoice' in item ? item.invoice.id : item.id;
}
