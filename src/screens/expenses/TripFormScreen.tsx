import isEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { MissingRecordScreen, useToast } from '../../components/common';
import { DateField, TextField, useForm } from '../../components/form';
import { formatMiles, sumMiles } from '../../domain/mileage/miles';
import {
  buildNewTripValues,
  toTripFormValues,
  tripFormSchema,
  type TripFormValues,
} from '../../domain/mileage/tripForm';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppStore, useChildRows, useRow } from '../../hooks/useStore';
import { deleteTrip, saveTrip } from '../../store/actions/trips';
import { selectProfile } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/navigation';
import { DistanceFields } from './DistanceFields';
import { OrderField } from './OrderField';
import { RecordFormScreen } from './RecordFormScreen';
import { SuggestionChips } from './SuggestionChips';

const COMMON_PURPOSES = ['Signing', 'Document drop-off', 'Supplies', 'Bank deposit'];

export function TripFormScreen({ navigation, route: { params } }: ScreenProps<'TripForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const today = useToday();
  const { showToast } = useToast();
  const [initialTrip] = useState(useRow('trips', params.tripId));
  const [initialValues] = useState(() =>
    initialTrip ? toTripFormValues(initialTrip) : buildDefaultValues(params.orderId ?? null),
  );
  const form = useForm({
    initialValues,
    schema: tripFormSchema,
    onSubmit(values) {
      dispatch(saveTrip(values, initialTrip));
      showToast({ message: 'Trip saved' });
      navigation.goBack();
    },
  });
  const otherTrips = useChildRows('trips', form.values.orderId ?? '').filter(
    trip => trip.id !== initialTrip?.id,
  );

  function buildDefaultValues(orderId: string | null): TripFormValues {
    const state = store.getState();
    const { orders, trips } = state.tables;
    const { homeAddress } = selectProfile(state);
    return buildNewTripValues(orders.byId.get(orderId ?? ''), {
      today,
      homeAddress,
      trips: trips.byId.values(),
    });
  }

  /** Fills the form from the order, unless that would replace something that the user entered. */
  function linkOrder(orderId: string | null): void {
    const isUnedited = isEqual(form.values, buildDefaultValues(form.values.orderId));
    form.setValues(isUnedited ? buildDefaultValues(orderId) : { orderId });
  }

  if (params.tripId && !initialTrip) {
    return <MissingRecordScreen title="Trip" noun="trip" />;
  }
  const hasOtherTrips = otherTrips.length > 0 && !form.isSaved();
  return (
    <RecordFormScreen
      noun="trip"
      form={form}
      savedRecord={initialTrip && { id: initialTrip.id, deleteAction: deleteTrip(initialTrip) }}
    >
      <OrderField
        value={form.values.orderId}
        onChange={linkOrder}
        hint={
          hasOtherTrips ? `This order already has ${formatMiles(sumMiles(otherTrips))} logged.` : undefined
        }
      />
      <DateField label="Date" {...form.bindField('date')} />
      <TextField label="From" kind="address" {...form.bindField('origin')} />
      <TextField
        label="To"
        kind="address"
        placeholder="Street, city, state and ZIP"
        {...form.bindField('destination')}
      />
      <DistanceFields form={form} />
      <TextField label="Purpose" {...form.bindField('purpose')} />
      <SuggestionChips suggestions={COMMON_PURPOSES} field={form.bindField('purpose')} />
    </RecordFormScreen>
  );
}
