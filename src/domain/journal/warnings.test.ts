import { buildEntryFields } from '../../../dev/testing/journalBuilders';
import { buildDefaultRequirements } from './requirements';
import { listRecordingWarnings } from './warnings';

const requirements = { ...buildDefaultRequirements('TX'), maximumFeeCents: 1000 };

it('accepts a fee at the maximum, and an ID on the evening of its last day', () => {
  const fields = buildEntryFields({
    feeCents: 1000,
    idExpiresOn: '2027-01-19',
    performedAt: '2027-01-20T05:00:00Z',
  });

  expect(listRecordingWarnings([fields], requirements)).toEqual([]);
});

it('warns once of an expired ID that is on several entries', () => {
  const fields = buildEntryFields({ idExpiresOn: '2020-01-01' });

  expect(listRecordingWarnings([fields, fields], requirements)).toEqual(['Mei Lin’s ID has expired.']);
});
