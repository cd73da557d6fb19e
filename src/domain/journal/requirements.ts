import type { RowValues } from '../../types/records';

/** What the user found out about one state's rules. The app states no law of its own. */
export type Requirements = RowValues<'journalRequirements'>;

export function buildDefaultRequirements(stateCode: string): Requirements {
  return {
    stateCode,
    journalRequired: 'unanswered',
    electronicOnlyAllowed: 'unanswered',
    idDigitsAllowed: 'unanswered',
    signatureRequired: 'unanswered',
    thumbprintRequired: 'unanswered',
    maximumFeeCents: null,
    retentionYears: null,
    notes: '',
    commissionNumber: '',
    commissionExpiresOn: null,
    confirmedOn: null,
  };
}
