import { COMPANY_KIND_LABELS } from '../../domain/companies/company';
import { formatPlainMoney } from '../../domain/money';
import {
  DOCUMENT_TYPE_LABELS,
  DOCUMENTS_STATUS_LABELS,
  ORDER_FEE_LABELS,
} from '../../domain/orders/orderLabels';
import { ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import { compareByName } from '../../domain/text';
import { selectOrderSummaries, selectOrderSummary } from '../../store/selectors/orders';
import type { RootState } from '../../store/store';
import type { OrderEventKind } from '../../types/api';
import { buildOrderColumns, formatTimeCell, sortRows, type TableDefinitions } from './tableDefinition';

const EVENT_LABELS: Record<OrderEventKind, string> = {
  created: 'Created',
  moved: 'Moved',
  status_changed: 'Status changed',
  checked_in: 'Checked in',
  documents_returned: 'Documents returned',
};

export function defineOrderTables(
  state: RootState,
): TableDefinitions<'orders' | 'orderEvents' | 'orderFees' | 'companies'> {
  const { tables } = state;
  const hasOrder = (row: { orderId: string }): boolean => tables.orders.byId.has(row.orderId);
  return {
    orders: {
      fileName: 'orders',
      listRows: () => selectOrderSummaries(state).map(summary => summary.order),
      columns: {
        Appointment: row => formatTimeCell(row.startsAt) ?? row.appointmentDate,
        Company: row => tables.companies.byId.get(row.companyId)?.name,
        'File number': row => row.fileNumber,
        Signers: row => row.signerNames.join('; '),
        'Signer phone': row => row.signerPhone,
        Address: row => row.address,
        Type: row => DOCUMENT_TYPE_LABELS[row.docType],
        Status: row => ORDER_STATUS_LABELS[(selectOrderSummary(state, row.id) ?? row).status],
        Fee: row => formatPlainMoney(row.feeCents),
        Minutes: row => row.durationMinutes,
        'Due back': row => formatTimeCell(row.dueBackAt),
        Documents: row => DOCUMENTS_STATUS_LABELS[row.documentsStatus],
        'Tracking number': row => row.trackingNumber,
        Notes: row => row.notes,
      },
    },
    orderEvents: {
      fileName: 'order-history',
      listRows: () => sortRows(tables.orderEvents, row => Date.parse(row.occurredAt)).filter(hasOrder),
      columns: {
        Time: row => formatTimeCell(row.occurredAt),
        Event: row => EVENT_LABELS[row.kind],
        Status: row => ORDER_STATUS_LABELS[row.status],
        'Previous appointment': row => formatTimeCell(row.previousStartsAt),
        Acts: row => row.actCount,
        Detail: row => row.detail,
        ...buildOrderColumns(tables),
      },
    },
    orderFees: {
      fileName: 'order-fees',
      listRows: () => sortRows(tables.orderFees, row => Date.parse(row.serviceDate)).filter(hasOrder),
      columns: {
        Date: row => row.serviceDate,
        Kind: row => ORDER_FEE_LABELS[row.kind],
        Amount: row => formatPlainMoney(row.amountCents),
        ...buildOrderColumns(tables),
      },
    },
    companies: {
      fileName: 'companies',
      listRows: () => [...tables.companies.byId.values()].sort(compareByName),
      columns: {
        Name: row => row.name,
        Kind: row => COMPANY_KIND_LABELS[row.kind],
        Contact: row => row.contactName,
        Phone: row => row.phone,
        'Billing email': row => row.billingEmail,
        'Billed by': row => row.billingMethod,
        'Terms in days': row => row.termsDays,
        Notes: row => row.notes,
      },
    },
  };
}
