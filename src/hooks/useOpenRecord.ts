import { StackActions, useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

import type { Tables } from '../store/tables';
import type { RootRoutes } from '../types/navigation';
import { useAppSelector } from './useStore';

type RouteTarget = { [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] } }[keyof RootRoutes];

/** Returns a function that opens the screen of the record with this id, or null when it has none. */
export function useOpenRecord(recordId: string | undefined): (() => void) | null {
  const navigation = useNavigation();
  const target = useAppSelector(
    state => (recordId ? findRecordRoute(state.tables, recordId) : undefined),
    isEqual,
  );
  return target ? () => navigation.dispatch(StackActions.push(target.name, target.params)) : null;
}

function findRecordRoute(tables: Tables, id: string): RouteTarget | undefined {
  const parentId =
    tables.payments.byId.get(id)?.invoiceId ??
    tables.attachments.byId.get(id)?.parentId ??
    tables.journalVersions.byId.get(id)?.entryId ??
    (tables.orderEvents.byId.get(id) ?? tables.orderFees.byId.get(id) ?? tables.journalDrafts.byId.get(id))
      ?.orderId;
  if (parentId) {
    return findRecordRoute(tables, parentId);
  }
  const targets: [keyof Tables, RouteTarget][] = [
    ['orders', { name: 'OrderDetail', params: { orderId: id } }],
    ['invoices', { name: 'InvoiceDetail', params: { invoiceId: id } }],
    ['companies', { name: 'CompanyDetail', params: { companyId: id } }],
    ['trips', { name: 'TripForm', params: { tripId: id } }],
    ['expenses', { name: 'ExpenseForm', params: { expenseId: id } }],
    ['journalEntries', { name: 'JournalEntry', params: { entryId: id } }],
    ['profiles', { name: 'Settings', params: undefined }],
  ];
  return targets.find(([type]) => tables[type].byId.has(id))?.[1];
}
