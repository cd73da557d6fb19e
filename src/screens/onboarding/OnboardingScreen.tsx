import type { ReactElement } from 'react';

import { TextField, useForm } from '../../components/form';
import { Banner, Button, Screen, Text } from '../../components/ui';
import { findState } from '../../constants/states';
import { formatDate } from '../../domain/dates';
import { formatRateDollars, LATEST_IRS_RATE } from '../../domain/mileage/rates';
import { onboardingSchema } from '../../domain/profile/profileForms';
import { useAppDispatch } from '../../hooks/useStore';
import { completeOnboarding } from '../../store/actions/profile';
import { useSignOut } from '../sync/useSignOut';
import { ProfileFields, ThemeField } from './ProfileFields';

const SUGGESTED_RATE = formatRateDollars(LATEST_IRS_RATE.centsPerMile);

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const form = useForm({
    initialValues: {
      displayName: '',
      homeState: '',
      homeAddress: '',
      defaultFee: '125.00',
      mileageRate: SUGGESTED_RATE,
    },
    schema: onboardingSchema,
    onSubmit: input => dispatch(completeOnboarding(input)),
  });
  const stateName = findState(form.values.homeState)?.name ?? 'your state';
  return (
    <Screen
      title="Set up your business"
      overline="Welcome to Inkroute"
      navigationButton="none"
      footer={<Button label="Start using Inkroute" onPress={form.submit} />}
    >
      <Text color="textSecondary">
        These fill in your orders, miles and invoices. You can change them later.
      </Text>
      <ProfileFields bindField={form.bindField} />
      <TextField
        label="Mileage rate"
        kind="money"
        suffix="a mile"
        hint={`$${SUGGESTED_RATE} is the IRS rate from ${formatDate(LATEST_IRS_RATE.effectiveFrom, 'MMMM yyyy')}, the latest we know. Please confirm it for this year.`}
        {...form.bindField('mileageRate')}
      />
      <ThemeField />
      <Banner
        tone="warning"
        icon="gavel"
        title={`Check ${stateName}’s journal requirements`}
        message="Rules differ by state, and Inkroute gives no legal advice. The Journal lists what to confirm before your first entry."
      />
      <Button label="Sign out" variant="plain" size="small" onPress={signOut} />
    </Screen>
  );
}
