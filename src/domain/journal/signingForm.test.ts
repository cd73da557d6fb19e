import { buildDraftValues } from '../../../dev/testing/journalBuilders';
import { buildRowMetadata } from '../../../dev/testing/rowBuilders';
import { TEST_TIME } from '../../../dev/testing/TestDevice';
import { createId } from '../ids';
import {
  createSigningSchema,
  getActKey,
  listSigningEntries,
  replaceDocumentChoice,
  toSigningFormValues,
} from './signingForm';

const deed = { docTitle: 'Deed of Trust', actType: 'acknowledgment', isSelected: true } as const;
const affidavit = { docTitle: 'Name Affidavit', actType: 'jurat', isSelected: true } as const;
const schema = createSigningSchema('omitted', '2027-01-20');
const drafts = ['Ada Okafor', 'Emeka Okafor', 'Ada Okafor'].map(signerName => ({
  ...buildRowMetadata(),
  ...buildDraftValues(createId(), { signerName }),
}));
const values = toSigningFormValues(undefined, drafts, 600, TEST_TIME);

it('takes each signer once from the drafts of a deleted order', () => {
  expect(values.signers.map(signer => signer.signerName)).toEqual(['Ada Okafor', 'Emeka Okafor']);
});

it('needs at least one document', () => {
  expect(schema.safeParse(values).error?.issues).toMatchObject([{ path: ['documents'] }]);
});

it('makes one entry for each signer and document, less the skipped acts', () => {
  const signing = schema.parse({
    ...values,
    documents: [deed, affidavit],
    skippedActKeys: [getActKey(1, affidavit)],
  });

  expect(listSigningEntries(signing)).toMatchObject([
    { signerName: 'Ada Okafor', docTitle: 'Deed of Trust', feeCents: 600 },
    { signerName: 'Ada Okafor', docTitle: 'Name Affidavit', actType: 'jurat' },
    { signerName: 'Emeka Okafor', docTitle: 'Deed of Trust' },
  ]);
});

it('does not list a document twice when it is added again', () => {
  expect(replaceDocumentChoice([deed, affidavit], 2, { ...deed, docTitle: 'deed of trust' })).toHaveLength(2);
});
