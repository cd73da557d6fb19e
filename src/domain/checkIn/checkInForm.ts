import { z } from 'zod';

import type { DocumentsStatus, Order, OrderFeeKind, OrderStatus } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate, Instant } from '../../types/records';
import type { TimeOfDay } from '../dates';
import { createNumberSchema, createTextSchema, moneySchema } from '../fieldSchemas';
import { toOptionalInstant } from '../orders/orderForm';
import { suggestActs } from './actsSuggestion';
import type { CheckInContext } from './checkInContext';
import { suggestMiles } from './milesSuggestion';
import { listTripLegs, type RouteChoice, suggestRouteChoice, type TripLeg } from './tripLegs';

export type CheckInOutcome = Exclude<OrderStatus, 'accepted' | 'scheduled'>;

/** A null act count or distance follows its suggestion, which can arrive after the form has opened. */
export interface CheckInFormValues extends RouteChoice {
  outcome: CheckInOutcome;
  actCount: number | null;
  documentsStatus: DocumentsStatus;
  trackingNumber: string;
  hasNewTime: boolean;
  newDate: CalendarDate | null;
  newTime: TimeOfDay | null;
  hasDriven: boolean;
  arrivalMiles: string | null;
  returnMiles: string | null;
  tripFee: string;
  printFee: string;
}

/** The answers of a check-in. Those that its outcome does not ask for are empty. */
export interface CheckInInput {
  outcome: CheckInOutcome;
  actCount: number;
  documents: { documentsStatus: DocumentsStatus; trackingNumber: string } | null;
  newDate: CalendarDate | null;
  newStartsAt: Instant | null;
  legs: (TripLeg & { miles: number })[];
  isFromPreviousVisit: boolean;
  feeCentsByKind: Record<OrderFeeKind, number>;
}

export const trackingNumberSchema = createTextSchema(FIELD_LIMITS.Order.trackingNumber);
const blankAsZeroSchema = z.string().transform(text => text.trim() || '0');
const milesSchema = blankAsZeroSchema.pipe(createNumberSchema(0, FIELD_LIMITS.Trip.miles, 1));
const feeSchema = blankAsZeroSchema.pipe(moneySchema);

const answersSchema = z.object({
  outcome: z.custom<CheckInOutcome>(),
  actCount: z.number(),
  documentsStatus: z.custom<DocumentsStatus>(),
  trackingNumber: trackingNumberSchema,
  hasNewTime: z.boolean(),
  newDate: z.string().nullable(),
  newStartsAt: z.string().nullable(),
  isFromPreviousVisit: z.boolean(),
  isGoingToNextVisit: z.boolean(),
  arrivalMiles: milesSchema,
  returnMiles: milesSchema,
  tripFee: feeSchema,
  printFee: feeSchema,
});

export function getInitialCheckInValues({
  summary: { order },
  itinerary,
}: CheckInContext): CheckInFormValues {
  return {
    ...suggestRouteChoice(itinerary),
    ...getOutcomeValues('completed'),
    actCount: null,
    documentsStatus: suggestDocumentsStatus(order),
    trackingNumber: order.trackingNumber,
    hasNewTime: true,
    newDate: null,
    newTime: null,
    arrivalMiles: null,
    returnMiles: null,
    tripFee: '',
    printFee: '',
  };
}

/** A signing is usually moved or cancelled before the agent leaves, and a no-show is found at the door. */
export function getOutcomeValues(outcome: CheckInOutcome): Pick<CheckInFormValues, 'outcome' | 'hasDriven'> {
  return { outcome, hasDriven: outcome === 'completed' || outcome === 'no_show' };
}

export function listDocumentsChoices(order: Order): DocumentsStatus[] {
  return [...new Set<DocumentsStatus>(['shipped', 'dropped_off', 'with_me', suggestDocumentsStatus(order)])];
}

export function canChargeFees({ outcome, hasDriven }: CheckInFormValues): boolean {
  return outcome === 'rescheduled' ? hasDriven : outcome !== 'completed';
}

export function getMilesFieldName(legIndex: number): 'arrivalMiles' | 'returnMiles' {
  return legIndex === 0 ? 'arrivalMiles' : 'returnMiles';
}

export function createCheckInSchema(context: CheckInContext): z.ZodType<CheckInInput, CheckInFormValues> {
  const { startsAt } = context.summary.order;
  return z
    .custom<CheckInFormValues>()
    .transform(values => resolveAnswers(values, context))
    .pipe(answersSchema)
    .refine(({ hasNewTime, newDate }) => !hasNewTime || newDate !== null, {
      path: ['newDate'],
      error: 'Pick the date',
    })
    .refine(
      ({ newStartsAt }) => !newStartsAt || !startsAt || Date.parse(newStartsAt) !== Date.parse(startsAt),
      {
        path: ['newTime'],
        error: 'This is the old time',
      },
    )
    .transform(({ outcome, documentsStatus, trackingNumber, ...answers }) => ({
      outcome,
      actCount: answers.actCount,
      documents: outcome === 'completed' ? { documentsStatus, trackingNumber } : null,
      newDate: answers.newDate,
      newStartsAt: answers.newStartsAt,
      legs: listTripLegs(context.itinerary, answers).map((leg, index) => ({
        ...leg,
        miles: answers[getMilesFieldName(index)],
      })),
      isFromPreviousVisit: answers.isFromPreviousVisit,
      feeCentsByKind: { trip: answers.tripFee, print: answers.printFee },
    }));
}

/** Never assumes that documents went back, because that would stop their deadline alert. */
function suggestDocumentsStatus({ documentsStatus, docType, dueBackAt }: Order): DocumentsStatus {
  if (documentsStatus !== 'unsigned') {
    return documentsStatus;
  }
  return docType === 'general' && dueBackAt === null ? 'not_required' : 'with_me';
}

/** Fills in the suggestions, and empties the hidden fields so that they are neither checked nor saved. */
function resolveAnswers(values: CheckInFormValues, context: CheckInContext): z.input<typeof answersSchema> {
  const { summary, itinerary, usualActCount, journalSignerNames } = context;
  const isCompleted = values.outcome === 'completed';
  const hasNewTime = values.outcome === 'rescheduled' && values.hasNewTime;
  const legs = values.hasDriven ? listTripLegs(itinerary, values) : [];
  const [arrivalMiles = '', returnMiles = ''] = legs.map(
    (leg, index) => values[getMilesFieldName(index)] ?? suggestMiles(leg, context).milesText,
  );
  const actCount =
    values.actCount ?? suggestActs(summary.order, usualActCount, journalSignerNames.length).actCount;
  return {
    ...values,
    ...(!canChargeFees(values) && { tripFee: '', printFee: '' }),
    actCount: isCompleted ? actCount : 0,
    trackingNumber: isCompleted && values.documentsStatus === 'shipped' ? values.trackingNumber : '',
    hasNewTime,
    newDate: hasNewTime ? values.newDate : null,
    newStartsAt: hasNewTime ? toOptionalInstant(values.newDate, values.newTime) : null,
    isFromPreviousVisit: values.hasDriven && values.isFromPreviousVisit,
    arrivalMiles,
    returnMiles,
  };
}
