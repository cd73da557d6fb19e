import type { Profile } from '../../types/api';
import type { RootState } from '../store';
import { createAppSelector } from './createAppSelector';

/** Returns undefined until the first pull delivers the profile. */
export function selectOptionalProfile(state: RootState): Profile | undefined {
  return state.tables.profiles.byId.values().next().value;
}

/** For screens and actions, all of which run after the first pull. */
export function selectProfile(state: RootState): Profile {
  const profile = selectOptionalProfile(state);
  if (!profile) {
    throw new Error('The profile has not been pulled yet');
  }
  return profile;
}

/** Latest first. */
export const selectMileageRates = createAppSelector([state => state.tables.mileageRates], rates =>
  [...rates.byId.values()].sort((a, b) => Date.parse(b.effectiveFrom) - Date.parse(a.effectiveFrom)),
);
