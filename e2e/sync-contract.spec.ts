// One suite for the real server and for the in-memory stand-in that the Jest tests use.
import { expect, test } from '@playwright/test';

import { signInTestUser } from '../dev/demo/testLogin';
import { createMemoryServices } from '../dev/memory/createMemoryServices';
import { MemoryServer } from '../dev/memory/MemoryServer';
import { buildCompany, buildInvoiceLine } from '../dev/testing/rowBuilders';
import { createRow, deleteRow } from '../src/domain/changes';
import { buildCompanyValues } from '../src/domain/companies/company';
import { DAY_MS, HOUR_MS, toInstant } from '../src/domain/dates';
import { createId } from '../src/domain/ids';
import { buildInvoiceValues } from '../src/domain/invoices/newInvoice';
import type { AccountApi } from '../src/services/api';
import type { Change } from '../src/types/api';
import { ADDRESSES } from './support/environment';

const SERVERS: Record<string, () => Promise<AccountApi>> = {
  'real server': async () => (await signInTestUser(ADDRESSES.apiUrl)).api,
  'in-memory stand-in': async () => createMemoryServices(new MemoryServer()).api.withToken(''),
};

const company = buildCompany();
const createCompany = createRow('companies', company.id, buildCompanyValues(company.name));
const updateCompany = (values: Change['values']): Change => ({
  ...createCompany,
  operation: 'update',
  values,
});
const createInvoice = () =>
  createRow('invoices', createId(), buildInvoiceValues(company, [buildInvoiceLine(15000)], Date.now()));

for (const [serverName, connect] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    let api: AccountApi;
    const pushChanges = (changes: Change[], time = Date.now(), id = createId()) =>
      api.pushChangeset({ id, updatedAt: toInstant(time), changes }, '');
    const pullCompany = async () => (await api.pullRecords('')).records.companies[0];

    test.beforeEach(async () => {
      api = await connect();
      await pushChanges([createCompany]);
    });

    test('a pull returns only what was written after the cursor', async () => {
      const { cursor } = await api.pullRecords('');
      await pushChanges([createInvoice()]);

      const { records } = await api.pullRecords(cursor);

      expect([records.companies.length, records.invoices.length]).toEqual([0, 1]);
    });

    test('a replay changes nothing and returns the current rows', async () => {
      const changesetId = createId();
      await pushChanges([updateCompany({ notes: 'first' })], Date.now(), changesetId);
      await pushChanges([updateCompany({ notes: 'second' })]);

      const { records } = await pushChanges([updateCompany({ notes: 'first' })], Date.now(), changesetId);

      expect(records.companies[0]?.notes).toBe('second');
    });

    test('the last write wins field by field', async () => {
      await pushChanges([updateCompany({ notes: 'newer' })]);

      await pushChanges([updateCompany({ notes: 'older', phone: '555' })], Date.now() - HOUR_MS);

      expect(await pullCompany()).toMatchObject({ notes: 'newer', phone: '555' });
    });

    test('a future stamp is clamped', async () => {
      await pushChanges([updateCompany({ notes: 'future' })], Date.now() + DAY_MS);

      await pushChanges([updateCompany({ notes: 'present' })]);

      expect((await pullCompany())?.notes).toBe('present');
    });

    test('creating an existing row changes nothing', async () => {
      await pushChanges([createRow('companies', company.id, buildCompanyValues('Other'))]);

      expect((await pullCompany())?.name).toBe(company.name);
    });

    test('a deleted row is pulled with its deletedAt', async () => {
      await pushChanges([deleteRow('companies', company.id, 0)]);

      expect((await pullCompany())?.deletedAt).toBe('1970-01-01T00:00:00.000Z');
    });

    test('invoices are numbered in sequence', async () => {
      await pushChanges([createInvoice()]);

      expect((await pushChanges([createInvoice()])).records.invoices[0]?.number).toBe('INV-0002');
    });

    test('a duplicate company name is rejected with the existing id', async () => {
      const duplicate = createRow('companies', createId(), buildCompanyValues(company.name.toUpperCase()));

      await expect(pushChanges([duplicate])).rejects.toMatchObject({
        status: 422,
        body: { code: 'duplicate_company', recordId: duplicate.id, existingId: company.id },
      });
    });

    test('an overpayment rejects its whole changeset', async () => {
      const invoice = createInvoice();
      const payment = createRow('payments', createId(), {
        invoiceId: invoice.id,
        depositId: createId(),
        amountCents: 15001,
        receivedOn: '2027-01-20',
        method: 'cash',
        reference: '',
      });

      await expect(pushChanges([invoice, payment])).rejects.toMatchObject({
        body: { code: 'payment_exceeds_balance' },
      });

      expect((await api.pullRecords('')).records.invoices).toEqual([]);
    });

    test('a cursor ahead of the server is refused', async () => {
      await expect(api.pullRecords('999')).rejects.toMatchObject({
        status: 409,
        body: { code: 'cursor_ahead' },
      });
    });
  });
}
