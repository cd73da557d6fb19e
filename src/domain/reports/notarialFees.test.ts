import { buildEntryFields } from '../../../dev/testing/journalBuilders';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { amendEntry, recordEntry } from '../../store/actions/journal';
import { deleteRows } from '../../store/actions/rows';
import { selectReport } from '../../store/selectors/reports';
import { syncStateChanged } from '../../store/syncSlice';
import { rowsChanged } from '../../store/tables';
import { getPeriod } from './dateRange';
import { describeUnreadableEntries } from './notarialFees';

const TEN_DOLLAR_ACT = buildEntryFields({ feeCents: 1000, performedAt: '2027-01-20T17:00:00.000Z' });

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

function getNotarialFees(year = 2027) {
  return selectReport(phone.state, getPeriod('year', `${year}-01-01`)).notarialFees;
}

async function recordActs(actCount: number, orderId?: string) {
  for (let index = 0; index < actCount; index += 1) {
    await phone.dispatch(recordEntry(TEN_DOLLAR_ACT, [], orderId));
  }
}

it.each([
  [3, 3000],
  [12, 10000],
])('counts %i $10 acts on a $100 order as %i cents', async (actCount, totalCents) => {
  await recordActs(actCount, phone.addCompletedOrder({ feeCents: 10000 }));

  expect(getNotarialFees()).toMatchObject({ actCount, totalCents });
});

it('counts an entry without an order in full, on the local date of its act', async () => {
  await phone.dispatch(recordEntry({ ...TEN_DOLLAR_ACT, performedAt: '2027-01-01T05:00:00.000Z' }, []));

  expect([getNotarialFees(2026)?.totalCents, getNotarialFees(2027)?.totalCents]).toEqual([1000, 0]);
});

it('counts the acts of an order in the year of its income', async () => {
  await recordActs(2, phone.addCompletedOrder({ startsAt: '2027-01-01T05:00:00.000Z' }));

  expect([getNotarialFees(2026)?.totalCents, getNotarialFees(2027)?.totalCents]).toEqual([2000, 0]);
});

it('counts the entries of a deleted order before the server unlinks them', async () => {
  const orderId = phone.addCompletedOrder();
  await recordActs(2, orderId);

  phone.dispatch(deleteRows('orders', [orderId], 'the order'));

  expect(getNotarialFees()?.totalCents).toBe(2000);
});

it('reads the fee of the latest amendment', async () => {
  const entryId = await phone.dispatch(recordEntry(TEN_DOLLAR_ACT, []));
  const fields = { ...TEN_DOLLAR_ACT, feeCents: 600 };

  await phone.dispatch(
    amendEntry(entryId, { initialFields: TEN_DOLLAR_ACT, fields, reason: 'typo', photoFiles: [] }),
  );

  expect(getNotarialFees()?.totalCents).toBe(600);
});

it('warns of an entry whose payload is damaged', async () => {
  await recordActs(2, phone.addCompletedOrder());
  const version = { ...phone.listRows('journalVersions')[0]!, payload: '{' };

  phone.dispatch(rowsChanged([{ type: 'journalVersions', rowsById: new Map([[version.id, version]]) }]));

  expect(describeUnreadableEntries(getNotarialFees()!)).toBe(
    'Notarial fees leave out 1 journal entry that can’t be read.',
  );
});

it('gives no figure while the journal is loading', async () => {
  await recordActs(1);

  phone.dispatch(syncStateChanged({ isJournalLoaded: false }));

  expect(getNotarialFees()).toBeNull();
});
