import { addAmendment, addEntry } from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { selectJournalDays } from './journal';

const JUNE_1 = '2026-06-01T17:00:00.000Z';
const JUNE_2 = '2026-06-02T17:00:00.000Z';
const JUNE_3 = '2026-06-03T17:00:00.000Z';

function listSignersByDay(device: TestDevice) {
  return selectJournalDays(device.state).map(day => day.items.map(item => item.content?.signerName));
}

describe('a journal that was already grouped by day', () => {
  let phone: TestDevice;
  let firstEntryId: string;
  beforeEach(async () => {
    phone = await TestDevice.create();
    firstEntryId = await addEntry(phone, { signerName: 'Ada', performedAt: JUNE_1 });
    await addEntry(phone, { signerName: 'Ben', performedAt: JUNE_3 });
    selectJournalDays(phone.state);
  });

  it('inserts a new day between the others', async () => {
    await addEntry(phone, { signerName: 'Cy', performedAt: JUNE_2 });

    expect(listSignersByDay(phone)).toEqual([['Ben'], ['Cy'], ['Ada']]);
  });

  it('moves an entry whose date is amended, and removes its empty day', async () => {
    await addAmendment(phone, firstEntryId, 'wrong date', { performedAt: '2026-06-03T18:00:00.000Z' });

    expect(listSignersByDay(phone)).toEqual([['Ada', 'Ben']]);
  });

  it('keeps the order of pending acts at one time when one is amended', async () => {
    await addEntry(phone, { signerName: 'Cy', performedAt: JUNE_1 });
    await addAmendment(phone, firstEntryId, 'typo', { signerName: 'Adah' });

    expect(listSignersByDay(phone)).toEqual([['Ben'], ['Adah', 'Cy']]);
  });

  it('orders acts at one time by the numbers that a sync assigns', async () => {
    await addEntry(phone, { signerName: 'Cy', performedAt: JUNE_1 });
    await phone.sync();

    expect(listSignersByDay(phone)).toEqual([['Ben'], ['Cy', 'Ada']]);
  });

  it('removes a discarded entry', () => {
    phone.account.replica.replaceEntry(phone.state.sync.outbox[0]!, []);

    expect(listSignersByDay(phone)).toEqual([['Ben']]);
  });

  it('keeps the object of a day that a save does not affect', async () => {
    const [latestDay] = selectJournalDays(phone.state);

    await addEntry(phone, { performedAt: JUNE_1 });

    expect(selectJournalDays(phone.state)[0]).toBe(latestDay);
  });

  it('shows none of its entries in another account', async () => {
    const otherPhone = await TestDevice.create();

    await addEntry(otherPhone, { signerName: 'Cy', performedAt: JUNE_1 });

    expect(listSignersByDay(otherPhone)).toEqual([['Cy']]);
  });
});
