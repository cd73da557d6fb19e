import type { DocumentType } from '../../types/api';
import type { EntryFields } from './entryFields';

export type NotarizedDocument = Pick<EntryFields, 'docTitle' | 'actType'>;

const DEED_OF_TRUST: NotarizedDocument = { docTitle: 'Deed of Trust', actType: 'acknowledgment' };
const MORTGAGE: NotarizedDocument = { docTitle: 'Mortgage', actType: 'acknowledgment' };
const NAME_AFFIDAVIT: NotarizedDocument = { docTitle: 'Name Affidavit', actType: 'jurat' };
const OWNERS_AFFIDAVIT: NotarizedDocument = { docTitle: 'Owner’s Affidavit', actType: 'jurat' };
const OCCUPANCY_AFFIDAVIT: NotarizedDocument = { docTitle: 'Occupancy Affidavit', actType: 'jurat' };
const COMPLIANCE_AGREEMENT: NotarizedDocument = {
  docTitle: 'Compliance Agreement',
  actType: 'acknowledgment',
};
const LOAN_DOCUMENTS = [DEED_OF_TRUST, MORTGAGE, NAME_AFFIDAVIT, OCCUPANCY_AFFIDAVIT, COMPLIANCE_AGREEMENT];

/** What each kind of package tends to hold. The act is a suggestion: the certificate's wording decides it. */
export const USUAL_DOCUMENTS: Record<DocumentType, readonly NotarizedDocument[]> = {
  refinance: [...LOAN_DOCUMENTS, OWNERS_AFFIDAVIT],
  heloc: [...LOAN_DOCUMENTS, OWNERS_AFFIDAVIT],
  purchase: [...LOAN_DOCUMENTS, { docTitle: 'Buyer’s Affidavit', actType: 'jurat' }],
  seller: [
    { docTitle: 'Warranty Deed', actType: 'acknowledgment' },
    { docTitle: 'Grant Deed', actType: 'acknowledgment' },
    OWNERS_AFFIDAVIT,
    NAME_AFFIDAVIT,
    { docTitle: 'FIRPTA Affidavit', actType: 'jurat' },
    COMPLIANCE_AGREEMENT,
  ],
  reverse_mortgage: [
    ...LOAN_DOCUMENTS,
    { docTitle: 'Second Deed of Trust', actType: 'acknowledgment' },
    { docTitle: 'Second Mortgage', actType: 'acknowledgment' },
    OWNERS_AFFIDAVIT,
  ],
  loan_modification: [
    { docTitle: 'Loan Modification Agreement', actType: 'acknowledgment' },
    NAME_AFFIDAVIT,
    COMPLIANCE_AGREEMENT,
  ],
  general: [
    { docTitle: 'Power of Attorney', actType: 'acknowledgment' },
    { docTitle: 'Affidavit', actType: 'jurat' },
    { docTitle: 'Quitclaim Deed', actType: 'acknowledgment' },
    { docTitle: 'Advance Directive', actType: 'acknowledgment' },
    { docTitle: 'Vehicle Title', actType: 'acknowledgment' },
  ],
};
