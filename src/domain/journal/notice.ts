import { addYears, parseISO } from 'date-fns';

import { findState } from '../../constants/states';
import type { CalendarDate } from '../../types/records';
import { formatDate, toCalendarDate } from '../dates';
import { ANSWER_LABELS, QUESTIONS, type Requirements } from './requirements';

const DISCLAIMER = 'Inkroute gives no legal advice.';
const PAPER_BOOK_REMINDER = 'Keep your paper book too.';

interface Notice {
  isConfirmed: boolean;
  title: string;
  message: string;
}

/** Returns the notice for a state. A confirmation lasts one year. */
export function buildNotice(
  { stateCode, confirmedOn, electronicOnlyAllowed }: Requirements,
  today: CalendarDate,
): Notice {
  const subject = describeRequirements(stateCode);
  const message = electronicOnlyAllowed === 'no' ? `${PAPER_BOOK_REMINDER} ${DISCLAIMER}` : DISCLAIMER;
  if (confirmedOn === null) {
    return { isConfirmed: false, title: `Confirm ${subject}`, message: `Rules differ by state. ${message}` };
  }
  const checkDate = formatDate(confirmedOn);
  if (today >= toCalendarDate(addYears(parseISO(confirmedOn), 1))) {
    return {
      isConfirmed: false,
      title: `Confirm ${subject} again`,
      message: `You last checked on ${checkDate}. ${message}`,
    };
  }
  return {
    isConfirmed: true,
    title: `You checked ${formatPossessive(stateCode)} rules`,
    message: `On ${checkDate}. ${message}`,
  };
}

/** Returns the notice as the plain sentences that exports carry. */
export function describeJournalNotice(stateCode: string): string {
  return `Confirm ${describeRequirements(stateCode)}. Rules differ by state. ${DISCLAIMER}`;
}

/** Returns the notice of a journal export, followed by the notary's own statements. */
export function listExportNotes(requirements: Requirements): string[] {
  const {
    stateCode,
    journalRequired,
    electronicOnlyAllowed,
    confirmedOn,
    commissionNumber,
    commissionExpiresOn,
  } = requirements;
  return [
    describeJournalNotice(stateCode),
    `${QUESTIONS.journalRequired.text} The notary’s answer: ${ANSWER_LABELS[journalRequired]}.`,
    electronicOnlyAllowed === 'no' && PAPER_BOOK_REMINDER,
    confirmedOn !== null && `The notary last checked the rules on ${formatDate(confirmedOn)}.`,
    commissionNumber !== '' && `Commission number: ${commissionNumber}.`,
    commissionExpiresOn !== null && `Commission expiry: ${formatDate(commissionExpiresOn)}.`,
  ].filter(note => note !== false);
}

function describeRequirements(stateCode: string): string {
  return `${formatPossessive(stateCode)} journal requirements`;
}

function formatPossessive(stateCode: string): string {
  const stateName = findState(stateCode)?.name ?? 'your state';
  return stateName.endsWith('Islands') ? `the ${stateName}’` : `${stateName}’s`;
}
