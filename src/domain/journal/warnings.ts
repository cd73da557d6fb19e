// What to tell the user before an entry becomes permanent. None of it blocks recording: the act has happened.
import { toCalendarDate } from '../dates';
import { formatMoney } from '../money';
import { type EntryFields, isIdExpired } from './entryFields';
import type { Requirements } from './requirements';

export function describeExcessFee(feeCents: number, { maximumFeeCents }: Requirements): string | null {
  return maximumFeeCents !== null && feeCents > maximumFeeCents
    ? `This fee is above the ${formatMoney(maximumFeeCents)} you noted as the most for one act.`
    : null;
}

/** Returns each warning once, however many of entries it applies to. */
export function listRecordingWarnings(entries: readonly EntryFields[], requirements: Requirements): string[] {
  const warnings = entries.flatMap(({ signerName, signature, idExpiresOn, performedAt, feeCents }) => [
    isIdExpired(idExpiresOn, toCalendarDate(performedAt)) ? `${signerName}’s ID has expired.` : null,
    requirements.signatureRequired === 'yes' && signature === null ? `${signerName} hasn’t signed.` : null,
    describeExcessFee(feeCents, requirements),
  ]);
  return [...new Set(warnings)].filter(warning => warning !== null);
}
