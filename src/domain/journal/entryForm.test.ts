import { buildEntryFields } from '../../../dev/testing/journalBuilders';
import {
  createEntrySchema,
  createSignerSchema,
  getIdDigitsMode,
  type IdDigitsMode,
  type SignerFormValues,
  toEntryFormValues,
  toSignerFormValues,
} from './entryForm';

const TODAY = '2027-01-20';

function parseSigner(mode: IdDigitsMode, values: Partial<SignerFormValues>) {
  return createSignerSchema(mode).safeParse({ ...toSignerFormValues({ signerName: 'Mei Lin' }), ...values });
}

it.each(['no', 'not_sure', 'unanswered'] as const)(
  'records no typed ID digits after the answer %s',
  answer => {
    expect(parseSigner(getIdDigitsMode(answer), { idLast4: '4821' }).data?.idLast4).toBeNull();
  },
);

it.each(['', '482', '48213', '👍👍'])('refuses the ID digits %p after Yes', idLast4 => {
  expect(parseSigner(getIdDigitsMode('yes'), { idLast4 }).error?.issues).toMatchObject([
    { path: ['idLast4'] },
  ]);
});

it('accepts ID digits as they are printed', () => {
  expect(parseSigner('required', { idLast4: ' 82-1x ' }).data?.idLast4).toBe('821X');
});

it.each(['personal_knowledge', 'credible_witness'] as const)(
  'records no ID digits or dates for %s',
  idType => {
    const { data } = parseSigner('required', { idType, idLast4: '48', idExpiresOn: '08/1' });

    expect(data).toMatchObject({ idLast4: null, idExpiresOn: null });
  },
);

it('refuses an ID that was issued after it expires', () => {
  const { error } = parseSigner('omitted', { idIssuedOn: '8/14/2029', idExpiresOn: '8/14/2021' });

  expect(error?.issues).toMatchObject([{ path: ['idIssuedOn'] }]);
});

it('does not demand ID digits in an amendment of an entry that has none', () => {
  expect(parseSigner(getIdDigitsMode('yes', buildEntryFields({ idLast4: null })), {}).success).toBe(true);
});

it('keeps recorded ID digits in an amendment while the answer is "Not sure"', () => {
  const mode = getIdDigitsMode('not_sure', buildEntryFields({ idLast4: '4821' }));

  expect(parseSigner(mode, { idLast4: '4821' }).data?.idLast4).toBe('4821');
});

it('refuses an act dated tomorrow', () => {
  const values = toEntryFormValues(buildEntryFields({ performedAt: '2027-01-21T17:00:00.000Z' }));

  expect(createEntrySchema('omitted', TODAY).safeParse(values).error?.issues).toMatchObject([
    { path: ['act', 'date'] },
  ]);
});

it.each(['', '  ', '\0'])('refuses an amendment with the reason %j', reason => {
  const fields = buildEntryFields();

  const { error } = createEntrySchema('omitted', TODAY, fields).safeParse({
    ...toEntryFormValues(fields),
    reason,
  });

  expect(error?.issues).toMatchObject([{ path: ['reason'] }]);
});

it('changes no field in an untouched amendment, even in the hour that daylight saving repeats', () => {
  const fields = buildEntryFields({ performedAt: '2026-11-01T09:30:45.000Z', idExpiresOn: '2029-08-14' });

  const output = createEntrySchema('omitted', TODAY, fields).parse({
    ...toEntryFormValues(fields),
    reason: 'typo',
  });

  expect(output.fields).toEqual(fields);
});
