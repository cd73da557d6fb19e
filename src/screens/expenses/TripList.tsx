import { type ReactElement, useCallback } from 'react';

import { Text } from '../../components/ui';
import { describeTripRoute } from '../../domain/checkIn/tripLegs';
import { formatMiles, sumMiles } from '../../domain/mileage/miles';
import { sumDeductionCents } from '../../domain/mileage/rates';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { deleteTrip } from '../../store/actions/trips';
import { selectMileageRates, selectProfile } from '../../store/selectors/profile';
import type { Trip } from '../../types/api';
import { MonthlyList, type MonthlyListProps } from './MonthlyList';
import { RecordRow } from './RecordRow';

export function TripList(props: MonthlyListProps<Trip>): ReactElement {
  const rates = useAppSelector(selectMileageRates);
  const homeAddress = useAppSelector(state => selectProfile(state).homeAddress);
  const formatMonthTotal = useCallback(
    (trips: readonly Trip[]) =>
      joinDetails(formatMiles(sumMiles(trips)), formatMoney(sumDeductionCents(trips, rates))),
    [rates],
  );
  return (
    <MonthlyList
      {...props}
      formatMonthTotal={formatMonthTotal}
      renderItem={trip => (
        <RecordRow
          noun="trip"
          record={trip}
          title={trip.purpose}
          subtitle={describeTripRoute(trip, homeAddress)}
          value={formatMiles(trip.miles)}
          note={<Text variant="caption">{formatMoney(sumDeductionCents([trip], rates))}</Text>}
          deleteAction={deleteTrip(trip)}
        />
      )}
    />
  );
}
