import { z } from 'zod';

import { FIELD_LIMITS } from '../../types/fieldLimits';
import { createTextSchema, moneySchema } from '../fieldSchemas';
import { mileageRateSchema } from '../mileage/rates';

const LIMITS = FIELD_LIMITS.Profile;

export const profileSchema = z.object({
  displayName: createTextSchema(LIMITS.displayName, 'Enter your name'),
  homeState: z.string().min(1, 'Choose the state that commissioned you'),
  homeAddress: createTextSchema(LIMITS.homeAddress),
  defaultFee: moneySchema,
});

export const onboardingSchema = profileSchema.extend({ mileageRate: mileageRateSchema });

export const businessDetailsSchema = z.object({
  businessName: createTextSchema(LIMITS.businessName),
  businessPhone: createTextSchema(LIMITS.businessPhone),
  businessAddress: createTextSchema(LIMITS.businessAddress),
  paymentInstructions: createTextSchema(LIMITS.paymentInstructions),
});

export type ProfileFormValues = z.input<typeof profileSchema>;
export type OnboardingInput = z.output<typeof onboardingSchema>;
