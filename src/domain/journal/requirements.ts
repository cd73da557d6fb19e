import { z } from 'zod';

import type { Change, RequirementAnswer } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate, RowValues } from '../../types/records';
import { upsertRow } from '../changes';
import { listKeys } from '../collections';
import { countDaysBetween } from '../dates';
import { createNumberSchema, createTextSchema, moneySchema } from '../fieldSchemas';
import { deriveId } from '../ids';
import { formatPlainMoney } from '../money';
import { formatCount } from '../text';
import { formatTypedDate, optionalTypedDateSchema } from './typedDate';

const LIMITS = FIELD_LIMITS.JournalRequirements;
const COMMISSION_WARNING_DAY_COUNT = 90;

/** What the user found out about one state's rules. The app states no law of its own. */
export type Requirements = RowValues<'journalRequirements'>;

/** The fields that hold a Yes, No or Not sure. */
export type QuestionField =
  | 'journalRequired'
  | 'electronicOnlyAllowed'
  | 'idDigitsAllowed'
  | 'signatureRequired'
  | 'thumbprintRequired';

export const ANSWER_LABELS: Record<RequirementAnswer, string> = {
  yes: 'Yes',
  no: 'No',
  not_sure: 'Not sure',
  unanswered: 'Not answered',
};

/** Each question, with what the app does after each answer. */
export const QUESTIONS: Record<
  QuestionField,
  { text: string; effects: Partial<Record<RequirementAnswer, string>> }
> = {
  journalRequired: {
    text: 'Must you keep a journal?',
    effects: {
      yes: 'Your journal exports will show this answer.',
      no: 'Your journal exports will show this answer.',
    },
  },
  electronicOnlyAllowed: {
    text: 'Can an electronic journal be your only one?',
    effects: { no: 'Keep your paper book too. Entries will have a field for its book, page and line.' },
  },
  idDigitsAllowed: {
    text: 'May you record any part of an ID number?',
    effects: {
      yes: 'The entry form will ask for the last 4 digits.',
      no: 'The entry form will leave the ID digits out.',
      not_sure: 'The entry form will leave the ID digits out until you know.',
    },
  },
  signatureRequired: {
    text: 'Must the signer sign the entry?',
    effects: { yes: 'The entry form will ask for a signature on the screen.' },
  },
  thumbprintRequired: {
    text: 'Must you take a thumbprint?',
    effects: { yes: 'The entry form will remind you to take it on paper.' },
  },
};

/** The answers that are typed rather than picked. */
export const typedAnswersSchema = z.object({
  maximumFeeCents: allowBlank(moneySchema),
  retentionYears: allowBlank(createNumberSchema(0, LIMITS.retentionYears)),
  commissionNumber: createTextSchema(LIMITS.commissionNumber),
  commissionExpiresOn: optionalTypedDateSchema,
  notes: createTextSchema(LIMITS.notes),
});

export function toTypedAnswers(requirements: Requirements): z.input<typeof typedAnswersSchema> {
  const { maximumFeeCents, retentionYears, commissionNumber, commissionExpiresOn, notes } = requirements;
  return {
    maximumFeeCents: maximumFeeCents === null ? '' : formatPlainMoney(maximumFeeCents),
    retentionYears: String(retentionYears ?? ''),
    commissionNumber,
    commissionExpiresOn: formatTypedDate(commissionExpiresOn),
    notes,
  };
}

/** Returns the answers that differ from initialRequirements, so that saving them undoes no edit from another device. */
export function pickChangedAnswers(
  initialRequirements: Requirements,
  answers: z.output<typeof typedAnswersSchema>,
): Partial<Requirements> {
  const changedFields = listKeys(answers).filter(field => answers[field] !== initialRequirements[field]);
  return Object.fromEntries(changedFields.map(field => [field, answers[field]]));
}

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

/** Sets only values on the one row of a state, so that answers given on two devices both survive. */
export function buildRequirementsChanges(
  ownerId: string,
  stateCode: string,
  values: Partial<Requirements>,
): Change[] {
  const id = deriveId(ownerId, `journalRequirements:${stateCode}`);
  return upsertRow('journalRequirements', id, buildDefaultRequirements(stateCode), values);
}

/** Formats as "2 of 7". "Not sure" does not count as an answer. */
export function describeAnswerProgress(requirements: Requirements): string {
  const answerFlags = [
    ...listKeys(QUESTIONS).map(field => requirements[field] === 'yes' || requirements[field] === 'no'),
    requirements.maximumFeeCents !== null,
    requirements.retentionYears !== null,
  ];
  return `${answerFlags.filter(Boolean).length} of ${answerFlags.length}`;
}

/** Returns the warning for a commission that has expired or soon will, and null before then. */
export function describeCommissionExpiry(expiresOn: CalendarDate | null, today: CalendarDate): string | null {
  const dayCount = expiresOn === null ? Infinity : countDaysBetween(today, expiresOn);
  if (dayCount > COMMISSION_WARNING_DAY_COUNT) {
    return null;
  }
  if (dayCount < 0) {
    return 'Your commission has expired';
  }
  return `Commission expires ${dayCount === 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`}`;
}

function allowBlank(schema: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
