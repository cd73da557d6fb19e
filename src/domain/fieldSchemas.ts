// Schemas that turn typed text into stored values. Their messages are written for the user.
import { z } from 'zod';

import { FIELD_LIMITS } from '../types/fieldLimits';
import { formatShortMoney, parseMoney } from './money';
import { formatNumber, parseDecimal } from './numbers';

type TextSchema<Output> = z.ZodType<Output, string>;

const MAX_CENTS = FIELD_LIMITS.Payment.amountCents;

/** Trimmed text. It is required when requiredMessage is given. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

/** Typed dollars, as cents. Zero is allowed. */
export const moneySchema: TextSchema<number> = z
  .string()
  .transform(parseMoney)
  .pipe(
    z
      .number('Enter an amount like 125 or 12.50')
      .max(MAX_CENTS, `Enter at most ${formatShortMoney(MAX_CENTS)}`),
  );

export const positiveMoneySchema = moneySchema.refine(cents => cents > 0, 'Enter an amount above $0');

export function createNumberSchema(
  minimum: number,
  maximum: number,
  maxDecimalCount = 0,
): TextSchema<number> {
  const rangeMessage = `Enter a number from ${formatNumber(minimum)} to ${formatNumber(maximum)}`;
  const formatMessage = maxDecimalCount === 0 ? 'Enter a whole number' : 'Enter a number like 12 or 12.5';
  return z
    .string()
    .transform(text => parseDecimal(text, maxDecimalCount))
    .pipe(z.number(formatMessage).min(minimum, rangeMessage).max(maximum, rangeMessage));
}

export const optionalEmailSchema = createTextSchema(FIELD_LIMITS.CodeRequest.email).refine(
  text => text === '' || z.email().safeParse(text).success,
  'Enter an email like name@example.com',
);

export const emailSchema = optionalEmailSchema.refine(text => text !== '', 'Enter an email address');

/** A choice that starts as null and must be made. */
export function createChoiceSchema<Choice>(requiredMessage: string): z.ZodType<Choice, Choice | null> {
  return z.custom<Choice>(value => value !== null, requiredMessage);
}
