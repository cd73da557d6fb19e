import {
  addAmendment,
  addEntry,
  addOrderWithDrafts,
  buildPhotoFile,
  readEntry,
  recordDrafts,
} from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { buildHistory } from '../../domain/journal/history';
import { searchJournalDays } from '../../domain/journal/journalDays';
import { selectJournalItem, selectJournalDays } from '../selectors/journal';
import { selectHomeStateRequirements } from '../selectors/journalRequirements';
import { amendEntry, saveRequirements } from './journal';
import { updateProfile } from './profile';
import { deleteRows } from './rows';
import { discardRejectedEntry } from './sync';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

describe('requirements', () => {
  it('keeps each state’s answers apart', () => {
    phone.dispatch(saveRequirements('TX', { idDigitsAllowed: 'no' }));
    phone.dispatch(saveRequirements('CA', { thumbprintRequired: 'yes' }));

    phone.dispatch(updateProfile({ homeState: 'CA' }));

    expect(selectHomeStateRequirements(phone.state)).toMatchObject({
      idDigitsAllowed: 'unanswered',
      thumbprintRequired: 'yes',
    });
  });

  it('keeps the answers but not the confirmation on a return to an earlier home state', () => {
    phone.dispatch(saveRequirements('TX', { idDigitsAllowed: 'no', confirmedOn: '2027-01-20' }));
    phone.dispatch(updateProfile({ homeState: 'CA' }));

    phone.dispatch(updateProfile({ homeState: 'TX' }));

    expect(selectHomeStateRequirements(phone.state)).toMatchObject({
      idDigitsAllowed: 'no',
      confirmedOn: null,
    });
  });

  it('clears a confirmation of the new home state that this device has not pulled', async () => {
    const tablet = await phone.addSecondDevice();
    tablet.dispatch(saveRequirements('CA', { confirmedOn: '2027-01-20' }));
    await tablet.sync();

    phone.dispatch(updateProfile({ homeState: 'CA' }));
    await phone.sync();
    await tablet.sync();

    expect(selectHomeStateRequirements(tablet.state)).toMatchObject({ stateCode: 'CA', confirmedOn: null });
  });

  it('keeps the confirmation when the profile is saved with the same home state', () => {
    phone.dispatch(saveRequirements('TX', { confirmedOn: '2027-01-20' }));

    phone.dispatch(updateProfile({ displayName: 'Dana Okafor', homeState: 'TX' }));

    expect(selectHomeStateRequirements(phone.state).confirmedOn).toBe('2027-01-20');
  });

  it('merges the first answers of two offline devices', async () => {
    const tablet = await phone.addSecondDevice();
    phone.dispatch(saveRequirements('TX', { idDigitsAllowed: 'no' }));
    tablet.dispatch(saveRequirements('TX', { retentionYears: 10 }));

    await phone.sync();
    await tablet.sync();

    expect(tablet.listRows('journalRequirements')).toMatchObject([
      { idDigitsAllowed: 'no', retentionYears: 10 },
    ]);
  });
});

describe('recording a signing', () => {
  it.each([0, 1, 3])('turns %i drafts and two documents into two entries and no draft', async draftCount => {
    const orderId = addOrderWithDrafts(phone, draftCount);

    recordDrafts(phone, orderId, ['Deed', 'Affidavit']);

    const tablet = await phone.addSecondDevice();
    expect(tablet.listRows('journalEntries')).toMatchObject([
      { orderId, seq: 1 },
      { orderId, seq: 2 },
    ]);
    expect(tablet.listRows('journalDrafts')).toEqual([]);
  });

  it('records the drafts of a deleted order without a link to it', () => {
    const orderId = addOrderWithDrafts(phone, 1);
    phone.dispatch(deleteRows('orders', [orderId], 'the order'));

    recordDrafts(phone, orderId, ['Deed']);

    expect(phone.listRows('journalEntries')).toMatchObject([{ orderId: null }]);
  });

  it('syncs its entries after the check-in that drafted them is discarded', async () => {
    const orderId = addOrderWithDrafts(phone, 2);
    const checkIn = phone.state.sync.outbox.at(-1)!;
    recordDrafts(phone, orderId, ['Deed']);

    phone.dispatch(discardRejectedEntry(checkIn));
    await phone.sync();

    expect(phone.server.listRows('journalEntries')).toHaveLength(1);
  });
});

describe('amending', () => {
  it('lists in the history what the new version changed', async () => {
    const entryId = await addEntry(phone, { docTitle: 'Warrenty Deed' }, [buildPhotoFile()]);

    await addAmendment(phone, entryId, 'typo', { docTitle: 'Warranty Deed' }, [buildPhotoFile()]);

    expect(buildHistory(selectJournalItem(phone.state, entryId)!.chain)).toMatchObject([
      { summary: 'Original entry', changes: [] },
      {
        summary: 'Reason: typo',
        changes: [
          { label: 'Document', before: 'Warrenty Deed', after: 'Warranty Deed' },
          { label: 'Photos', before: '1 photo', after: '2 photos' },
        ],
      },
    ]);
  });

  it('keeps a correction that arrived while the form was open', async () => {
    const entryId = await addEntry(phone);
    const initialFields = readEntry(phone, entryId);
    await addAmendment(phone, entryId, 'wrong fee', { feeCents: 600 });

    await phone.dispatch(
      amendEntry(entryId, {
        initialFields,
        fields: { ...initialFields, notes: 'Witnessed' },
        reason: 'note',
        photoFiles: [],
      }),
    );

    expect(readEntry(phone, entryId)).toMatchObject({ version: 3, feeCents: 600, notes: 'Witnessed' });
  });
});

describe('the list', () => {
  beforeEach(async () => {
    await addEntry(phone, { signerName: 'José O’Brien', performedAt: '2027-01-01T05:00:00.000Z' });
    const entryId = await addEntry(phone, {
      signerName: 'May Lynn',
      performedAt: '2026-06-01T17:00:00.000Z',
    });
    await addAmendment(phone, entryId, 'typo', { signerName: 'Mei Lin', docTitle: 'Form 4506' });
    await phone.sync();
  });

  it('groups by the local date of the act, latest first', () => {
    expect(selectJournalDays(phone.state).map(day => day.date)).toEqual(['2026-12-31', '2026-06-01']);
  });

  it.each([
    ['jose obrien deed', [1]],
    ['mei', [2]],
    ['lynn', []],
    [' #2 ', [2]],
    ['Entry 1', [1]],
    ['4506', [2]],
  ])('finds for %p the entries %j', (query, expectedNumbers) => {
    const matches = searchJournalDays(selectJournalDays(phone.state), query).flatMap(day => day.items);

    expect(matches.map(item => item.entry.seq)).toEqual(expectedNumbers);
  });
});
