import { findLatestTrip, getOneWayMiles } from '../../domain/checkIn/milesSuggestion';
import { selectProfile } from '../selectors/profile';
import type { AppThunk } from '../store';

/** Resolves to the one-way miles last confirmed between home and address, else to the server's estimate. */
export function fetchMilesFromHome(address: string): AppThunk<Promise<number | null>> {
  return async (_dispatch, getState, { api }) => {
    const { homeAddress } = selectProfile(getState());
    const trip = findLatestTrip(getState().tables.trips.byId.values(), homeAddress, address);
    return trip ? getOneWayMiles(trip) : (await api.estimateRoute(homeAddress, address)).miles;
  };
}
