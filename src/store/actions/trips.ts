import { createRow, updateRow } from '../../domain/changes';
import { findLatestTrip, getOneWayMiles } from '../../domain/checkIn/milesSuggestion';
import { createId } from '../../domain/ids';
import { formatNumber } from '../../domain/numbers';
import { UserError } from '../../domain/UserError';
import type { Trip } from '../../types/api';
import type { RowValues } from '../../types/records';
import type { AppThunk } from '../store';
import { requireRow } from './requireRow';
import { deleteRows } from './rows';

/** Creates a trip, or edits initialTrip, which is the row as the form first showed it. Returns its id. */
export function saveTrip(values: RowValues<'trips'>, initialTrip?: Trip): AppThunk<string> {
  return (_dispatch, getState, { replica }) => {
    if (initialTrip) {
      requireRow(getState().tables.trips.byId.get(initialTrip.id), 'trip');
    }
    const change = initialTrip
      ? updateRow('trips', initialTrip, values)
      : createRow('trips', createId(), values);
    replica.commit(`${initialTrip ? 'Edited' : 'Logged'} ${describeTrip(values)}`, [change]);
    return change.id;
  };
}

/** Returns the function that undoes the deletion. */
export function deleteTrip(trip: Trip): AppThunk<() => void> {
  return deleteRows('trips', [trip.id], describeTrip(trip));
}

/** Resolves to the one-way miles last confirmed between two addresses, else to the server's estimate. */
export function fetchOneWayMiles(origin: string, destination: string): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { api }) => {
    if (origin.trim() === '' || destination.trim() === '') {
      throw new UserError('Fill in From and To first.');
    }
    const trip = findLatestTrip(getState().tables.trips.byId.values(), origin, destination);
    const miles = trip ? getOneWayMiles(trip) : (await api.estimateRoute(origin, destination)).miles;
    if (miles === null) {
      throw new UserError('No estimate for these addresses. It needs two different ZIP codes or cities.');
    }
    return miles;
  };
}

function describeTrip({ miles }: Pick<Trip, 'miles'>): string {
  return `the ${formatNumber(miles)}-mile trip`;
}
