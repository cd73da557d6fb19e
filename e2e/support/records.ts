// Arranges records through the API, with the app's own change builders.
import type { TestLogin } from '../../dev/demo/testLogin';
import { buildCompany, buildInvoiceLine, buildOrderInput } from '../../dev/testing/rowBuilders';
import { createRow } from '../../src/domain/changes';
import { buildCompanyValues } from '../../src/domain/companies/company';
import { DAY_MS, toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { buildInvoiceValues } from '../../src/domain/invoices/newInvoice';
import { buildNewOrderChanges } from '../../src/domain/orders/orderChanges';
import type { RecordType } from '../../src/types/api';
import type { RowValues } from '../../src/types/records';

export async function addRow<Type extends RecordType>(
  account: TestLogin,
  type: Type,
  values: RowValues<Type>,
) {
  const id = createId();
  await account.pushChanges([createRow(type, id, values)]);
  return id;
}

export function addCompany(account: TestLogin, overrides: Partial<RowValues<'companies'>> = {}) {
  return addRow(account, 'companies', {
    ...buildCompanyValues('Lone Oak Title'),
    billingEmail: 'billing@loneoak.example',
    ...overrides,
  });
}

/** Adds a $150 order for Ada Okafor, scheduled for this time yesterday. */
export async function addOrder(
  account: TestLogin,
  companyId: string,
  overrides: Partial<RowValues<'orders'>> = {},
) {
  const id = createId();
  const { company: _company, ...details } = buildOrderInput({ startsAt: toInstant(Date.now() - DAY_MS) });
  const changes = buildNewOrderChanges(id, { ...details, companyId }, 'manual', Date.now());
  await account.pushChanges(
    changes.map(change =>
      change.id === id ? { ...change, values: { ...change.values, ...overrides } } : change,
    ),
  );
  return id;
}

/** Adds a sent invoice dated today. */
export function addInvoice(
  account: TestLogin,
  companyId: string,
  totalCents: number,
  overrides: Partial<RowValues<'invoices'>> = {},
) {
  const values = buildInvoiceValues(buildCompany(), [buildInvoiceLine(totalCents)], Date.now());
  return addRow(account, 'invoices', { ...values, companyId, sentAt: toInstant(Date.now()), ...overrides });
}
