import { updateRow } from '../../domain/changes';
import { toInstant } from '../../domain/dates';
import { buildRateChanges } from '../../domain/mileage/rates';
import type { OnboardingInput, ProfileInput } from '../../domain/profile/profileForms';
import type { Profile } from '../../types/api';
import type { RowValues } from '../../types/records';
import { selectProfile } from '../selectors/profile';
import type { AppThunk } from '../store';

export function updateProfile(values: Partial<RowValues<'profiles'>>): AppThunk {
  return (_dispatch, getState, { replica }) =>
    replica.commit('Changed your settings', [updateRow('profiles', selectProfile(getState()), values)]);
}

/** profile is the row as it was when the form opened. */
export function editProfile(profile: Profile, { defaultFee, ...values }: ProfileInput): AppThunk {
  return (_dispatch, _getState, { replica }) =>
    replica.commit('Edited your profile', [
      updateRow('profiles', profile, { ...values, defaultFeeCents: defaultFee }),
    ]);
}

/** Stores the sender's details that invoices print. initialProfile is the row as it was when the form opened. */
export function editBusinessDetails(
  initialProfile: Profile,
  values: Partial<RowValues<'profiles'>>,
): AppThunk {
  return (_dispatch, _getState, { replica }) =>
    replica.commit('Edited your business details', [updateRow('profiles', initialProfile, values)]);
}

/** Stores the phone's zone, in which the server resolves "today" and "this month". */
export function storePhoneTimezone(): AppThunk {
  return updateProfile({ timezone: getPhoneTimezone() });
}

/** The first mileage rate starts on January 1 of the current year. */
export function completeOnboarding({ defaultFee, mileageRate, ...values }: OnboardingInput): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const profile = selectProfile(getState());
    const now = services.clock.now();
    replica.commit('Set up your profile', [
      updateRow('profiles', profile, {
        ...values,
        defaultFeeCents: defaultFee,
        timezone: getPhoneTimezone(),
        onboardedAt: toInstant(now),
      }),
      ...buildRateChanges(profile.id, {
        effectiveFrom: `${new Date(now).getFullYear()}-01-01`,
        centsPerMile: mileageRate,
      }),
    ]);
  };
}

export function getPhoneTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
