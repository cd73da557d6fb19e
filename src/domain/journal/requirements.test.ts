import {
  buildDefaultRequirements,
  describeAnswerProgress,
  describeCommissionExpiry,
  pickChangedAnswers,
  toTypedAnswers,
  typedAnswersSchema,
} from './requirements';

const texas = buildDefaultRequirements('TX');

it.each([
  ['2027-04-21', null],
  ['2027-04-20', 'Commission expires in 90 days'],
  ['2027-01-20', 'Commission expires today'],
  ['2027-01-19', 'Your commission has expired'],
  [null, null],
])('on January 20, 2027 describes an expiry of %s as %p', (expiresOn, expected) => {
  expect(describeCommissionExpiry(expiresOn, '2027-01-20')).toBe(expected);
});

it('counts a zero as an answer, and "Not sure" as none', () => {
  expect(
    describeAnswerProgress({
      ...texas,
      journalRequired: 'no',
      signatureRequired: 'not_sure',
      retentionYears: 0,
    }),
  ).toBe('2 of 7');
});

it('saves only the typed answers that changed', () => {
  const initialRequirements = { ...texas, retentionYears: 10, notes: 'Called the office' };
  const answers = typedAnswersSchema.parse({
    ...toTypedAnswers(initialRequirements),
    maximumFeeCents: ' $10 ',
    retentionYears: '',
  });

  expect(pickChangedAnswers(initialRequirements, answers)).toEqual({
    maximumFeeCents: 1000,
    retentionYears: null,
  });
});
