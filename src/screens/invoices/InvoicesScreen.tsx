import { type ReactElement, useDeferredValue, useState } from 'react';

import { EmptyState, NoSearchResults, SyncRefreshControl } from '../../components/common';
import { SearchField } from '../../components/form';
import { Card, ChipGroup, GroupedList, IconButton, Screen, Text, toOptions } from '../../components/ui';
import { type InvoiceFilter, matchesInvoiceFilter } from '../../domain/invoices/invoiceFilter';
import { INVOICE_STATUS_LABELS } from '../../domain/invoices/invoiceSummary';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectFilteredInvoices, selectMatchingInvoices } from '../../store/selectors/invoiceList';
import { selectUnpaidInvoices } from '../../store/selectors/invoices';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceRow } from './InvoiceRow';
import { OwedSummary } from './OwedSummary';

const FILTER_LABELS: Record<InvoiceFilter, string> = { ...INVOICE_STATUS_LABELS, overdue: 'Overdue' };
const STATUS_FILTERS: InvoiceFilter[] = ['draft', 'sent', 'partial', 'paid', 'void'];
/** The screen opens on the first of these that has an invoice. */
const DEFAULT_FILTERS: InvoiceFilter[] = ['sent', 'partial', 'draft'];

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactElement {
  const today = useToday();
  const hasInvoices = useAppSelector(state => state.tables.invoices.byId.size > 0);
  const unpaidInvoices = useAppSelector(selectUnpaidInvoices);
  const countUnpaid = (value: InvoiceFilter): number =>
    unpaidInvoices.filter(invoice => matchesInvoiceFilter(invoice, value, today)).length;
  const filter = route.params.filter ?? DEFAULT_FILTERS.find(value => countUnpaid(value) > 0) ?? 'paid';
  const setFilter = (value: InvoiceFilter): void => navigation.setParams({ filter: value });
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const invoices = useAppSelector(state =>
    deferredQuery === null
      ? selectFilteredInvoices(state, filter, today)
      : selectMatchingInvoices(state, deferredQuery),
  );
  const addInvoice = (): void => navigation.navigate('InvoiceEditor', {});

  if (!hasInvoices) {
    return (
      <Screen title="Invoices">
        <EmptyState
          icon="receipt-long"
          tone="info"
          title="No invoices yet"
          message="A finished signing becomes an invoice in one tap. You can also write one from scratch."
          action={{ label: 'New invoice', icon: 'add', onPress: addInvoice }}
        />
      </Screen>
    );
  }

  const filterOptions = toOptions(
    FILTER_LABELS,
    filter === 'overdue' ? [filter, ...STATUS_FILTERS] : STATUS_FILTERS,
  ).map(({ value, label }) => ({
    value,
    label: countUnpaid(value) > 0 ? `${label} ${countUnpaid(value)}` : label,
  }));
  const header =
    query === null ? (
      <>
        <OwedSummary today={today} onShowOverdue={() => setFilter('overdue')} />
        <ChipGroup label="Status" options={filterOptions} value={filter} onChange={setFilter} isScrollable />
      </>
    ) : (
      <SearchField
        placeholder="Number, company, signer or file"
        value={query}
        onChange={setQuery}
        autoFocus
      />
    );
  const actions = (
    <>
      {query === null ? (
        <IconButton icon="search" label="Search invoices" onPress={() => setQuery('')} />
      ) : (
        <IconButton icon="search-off" label="Stop searching" onPress={() => setQuery(null)} />
      )}
      <IconButton icon="add" label="New invoice" onPress={addInvoice} />
    </>
  );
  return (
    <Screen title="Invoices" isScrollable={false} actions={actions}>
      <GroupedList
        header={header}
        groups={[{ key: 'invoices', items: invoices }]}
        getKey={summary => summary.invoice.id}
        renderItem={summary => <InvoiceRow summary={summary} today={today} />}
        emptyState={
          deferredQuery === null ? (
            <Card>
              <Text color="textSecondary" textAlign="center">
                No {FILTER_LABELS[filter].toLowerCase()} invoices.
              </Text>
            </Card>
          ) : (
            <NoSearchResults query={deferredQuery} />
          )
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}
