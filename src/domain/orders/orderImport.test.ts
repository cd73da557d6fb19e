import { BLANK_EXTRACTION } from '../../../dev/testing/extraction';
import { buildCompany } from '../../../dev/testing/rowBuilders';
import { getFileSource, toImportedValues } from './orderImport';

describe('toImportedValues', () => {
  const existingOrder = { startsAt: '2027-01-22T18:30:00.000Z' };

  it('has no key for a field that the confirmation leaves out', () => {
    expect(toImportedValues(BLANK_EXTRACTION, [])).toStrictEqual({});
  });

  it('keeps a fee of zero', () => {
    expect(toImportedValues({ ...BLANK_EXTRACTION, feeCents: 0 }, [])).toEqual({ fee: '0.00' });
  });

  it('matches an existing company whatever the case', () => {
    const company = buildCompany('Lone Oak Title');

    expect(toImportedValues({ ...BLANK_EXTRACTION, companyName: 'LONE OAK TITLE' }, [company])).toEqual({
      company,
    });
  });

  it('shows an instant in the zone of the phone', () => {
    const fields = { ...BLANK_EXTRACTION, startsAt: '2027-01-23T01:30:00-05:00' };

    expect(toImportedValues(fields, [])).toEqual({ date: '2027-01-22', time: '22:30' });
  });

  it('keeps the time of an order when only the same day is stated', () => {
    const fields = { ...BLANK_EXTRACTION, appointmentDate: '2027-01-22' };

    expect(toImportedValues(fields, [], existingOrder)).toStrictEqual({});
  });

  it('clears the time of an order when only another day is stated', () => {
    const fields = { ...BLANK_EXTRACTION, appointmentDate: '2027-01-25' };

    expect(toImportedValues(fields, [], existingOrder)).toEqual({ date: '2027-01-25', time: null });
  });
});

it.each([
  ['application/pdf', 'pdf'],
  ['image/jpeg', 'image'],
  ['message/rfc822', 'email'],
])('getFileSource maps %s to %s', (mimeType, expected) => {
  expect(getFileSource(mimeType)).toBe(expected);
});
