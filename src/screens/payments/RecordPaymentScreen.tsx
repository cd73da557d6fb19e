import { type ReactElement, useState } from 'react';

import { EmptyState, NoSearchResults } from '../../components/common';
import { SearchField } from '../../components/form';
import { GroupedList, Screen } from '../../components/ui';
import { isPrivateClient } from '../../domain/companies/company';
import { filterByQuery } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { getCompanySearchText, selectCompanies } from '../../store/selectors/companies';
import { selectUnpaidInvoicesByCompany } from '../../store/selectors/invoices';
import type { ScreenProps } from '../../types/navigation';
import { CompanyRow } from '../companies/CompanyRow';
import { DepositForm } from './DepositForm';
import { PrivateClientPicker } from './PrivateClientPicker';

/** Asks who paid, unless the route says, and then takes the deposit. */
export function RecordPaymentScreen({
  navigation,
  route: { params },
}: ScreenProps<'RecordPayment'>): ReactElement {
  const today = useToday();
  const [query, setQuery] = useState('');
  const invoice = useRow('invoices', params.invoiceId);
  const company = useRow('companies', invoice?.companyId ?? params.companyId);
  const invoicesByCompany = useAppSelector(selectUnpaidInvoicesByCompany);
  const payers = useAppSelector(selectCompanies).filter(({ id }) => invoicesByCompany.has(id));
  const recipientName = invoice?.recipientName ?? params.recipientName;
  const invoices = (invoicesByCompany.get(company?.id ?? '') ?? []).filter(
    summary => recipientName === undefined || summary.invoice.recipientName === recipientName,
  );

  if (company && invoices.length > 0) {
    return isPrivateClient(company) && recipientName === undefined ? (
      <PrivateClientPicker
        invoices={invoices}
        onChoose={name => navigation.setParams({ recipientName: name })}
      />
    ) : (
      <DepositForm
        payerName={recipientName || company.name}
        invoices={invoices}
        initialInvoiceId={params.invoiceId}
        onRecorded={depositId => navigation.replace('PaymentReceipt', { depositId })}
      />
    );
  }
  if (company || payers.length === 0) {
    return (
      <Screen title="Record payment" navigationButton="close">
        <EmptyState
          title="No unpaid invoices"
          message="A payment is recorded against an invoice. Create the invoice first."
          action={{
            label: 'New invoice',
            icon: 'add',
            onPress: () => navigation.replace('InvoiceEditor', { companyId: company?.id }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Record payment" navigationButton="close" isScrollable={false}>
      <GroupedList
        header={<SearchField placeholder="Company" value={query} onChange={setQuery} />}
        groups={[
          { key: 'payers', title: 'Who paid?', items: filterByQuery(payers, query, getCompanySearchText) },
        ]}
        getKey={payer => payer.id}
        renderItem={payer => (
          <CompanyRow
            company={payer}
            today={today}
            onPress={() => navigation.setParams({ companyId: payer.id })}
          />
        )}
        emptyState={<NoSearchResults query={query} />}
      />
    </Screen>
  );
}
