import { updateRow } from '../../domain/changes';
import { listRatesToSave } from '../../domain/mileage/rateHistory';
import { buildRateChanges, type DatedRate } from '../../domain/mileage/rates';
import { selectMileageRates, selectProfile } from '../selectors/profile';
import type { AppThunk } from '../store';
import { requireRow } from './requireRow';

/** Sets the rate from a date, and leaves earlier trips at the rate that they have. */
export function addMileageRate(newRate: DatedRate): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const state = getState();
    const rates = listRatesToSave(selectMileageRates(state), state.tables.trips.byId.values(), newRate);
    replica.commit(
      'Added a mileage rate',
      rates.flatMap(rate => buildRateChanges(selectProfile(state).id, rate)),
    );
  };
}

/** Changes the amount of a rate for every trip that it covers. */
export function correctMileageRate(rateId: string, centsPerMile: number): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const rate = requireRow(getState().tables.mileageRates.byId.get(rateId), 'rate');
    replica.commit('Corrected a mileage rate', [updateRow('mileageRates', rate, { centsPerMile })]);
  };
}
