import type { Company, Expense, JournalEntry, JournalPayload, Payment, Trip } from '../../types/api';
import type { InvoiceSummary } from '../invoices/invoiceSummary';
import type { DatedRate } from '../mileage/rates';
import type { OrderSummary } from '../orders/orderSummary';

export interface JournalRecords {
  entriesByOrderId: ReadonlyMap<string | null, readonly JournalEntry[]>;
  /** Returns null for an entry that cannot be read. It parses JSON, so a report calls it only where it must. */
  getContent(entryId: string): JournalPayload | null;
}

/** Everything that a report reads, from all dates. Each map is keyed by row id. */
export interface ReportRecords {
  companies: ReadonlyMap<string, Company>;
  orders: ReadonlyMap<string, OrderSummary>;
  invoices: ReadonlyMap<string, InvoiceSummary>;
  payments: ReadonlyMap<string, Payment>;
  trips: ReadonlyMap<string, Trip>;
  expenses: ReadonlyMap<string, Expense>;
  /** Latest first. */
  rates: readonly DatedRate[];
  /** Null until the whole journal is loaded. */
  journal: JournalRecords | null;
}
