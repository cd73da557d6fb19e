import { useMemo } from 'react';

import { countTripsInPeriod, type RatePeriod } from '../../domain/mileage/rateHistory';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';

/** Returns a phrase such as "12 trips". */
export function useTripCountText({ firstDate, lastDate }: RatePeriod): string {
  const trips = useAppSelector(state => state.tables.trips);
  return useMemo(
    () => formatCount(countTripsInPeriod(trips.byId.values(), { firstDate, lastDate }), 'trip'),
    [trips, firstDate, lastDate],
  );
}
