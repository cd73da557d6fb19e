import { findState } from '../../constants/states';

/** Returns the notice as the plain sentences that exports carry. */
export function describeJournalNotice(stateCode: string): string {
  const stateName = findState(stateCode)?.name ?? 'your state';
  return `Confirm ${stateName}’s journal requirements. Rules differ by state. Inkroute gives no legal advice.`;
}
