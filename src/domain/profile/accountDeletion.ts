import { z } from 'zod';

import type { CalendarDate } from '../../types/records';
import { formatDate, toInstant } from '../dates';
import { getRetentionEndDate } from '../journal/retention';

export const DELETION_WORD = 'DELETE';

export const deletionSchema = z.object({
  confirmation: z
    .string()
    .refine(text => text.trim().toUpperCase() === DELETION_WORD, `Type the word ${DELETION_WORD} to go on`),
});

/** Names a date only when there is an entry and the user has answered retentionYears. The app states no law. */
export function describeJournalRetention(
  lastActTime: number | undefined,
  retentionYears: number | null,
  today: CalendarDate,
): { title: string; message: string } {
  if (lastActTime === undefined || retentionYears === null) {
    return {
      title: 'You may have to keep your journal',
      message: 'Check how long your state requires. Deleting your account deletes the journal too.',
    };
  }
  const retentionEndDate = getRetentionEndDate(toInstant(lastActTime), retentionYears);
  const dateText = formatDate(retentionEndDate, 'MMMM d, yyyy');
  return {
    title:
      retentionEndDate < today
        ? `The time to keep your journal ended on ${dateText}`
        : `Keep your journal until ${dateText}`,
    message: 'That date follows from your last entry and your own answer in Journal requirements.',
  };
}
