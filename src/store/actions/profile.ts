import { updateRow } from '../../domain/changes';
import { toInstant } from '../../domain/dates';
import { buildRequirementsChanges } from '../../domain/journal/requirements';
import { buildRateChanges } from '../../domain/mileage/rates';
import type { OnboardingInput } from '../../domain/profile/profileForms';
import type { Profile } from '../../types/api';
import type { RowValues } from '../../types/records';
import { selectProfile } from '../selectors/profile';
import type { AppThunk } from '../store';

type ProfileValues = Partial<RowValues<'profiles'>>;

/** Saves the values that differ from the current profile. */
export function updateProfile(values: ProfileValues): AppThunk {
  return (dispatch, getState) => dispatch(editProfile(selectProfile(getState()), values, 'settings'));
}

/**
 * Saves the values that differ from initialProfile, the row as it was when the form opened. noun is the user's word
 * for them. A new home state loses any earlier confirmation of its journal requirements, and keeps its answers.
 */
export function editProfile(initialProfile: Profile, values: ProfileValues, noun: string): AppThunk {
  return (_dispatch, _getState, { replica }) => {
    const { homeState = initialProfile.homeState } = values;
    const changes = [updateRow('profiles', initialProfile, values)];
    if (homeState !== initialProfile.homeState) {
      changes.push(...buildRequirementsChanges(initialProfile.id, homeState, { confirmedOn: null }));
    }
    replica.commit(`Changed your ${noun}`, changes);
  };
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
