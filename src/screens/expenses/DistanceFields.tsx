import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { type Form, TextField } from '../../components/form';
import { Button, ListCard, SwitchRow } from '../../components/ui';
import { formatRateDollars, getCentsPerMile, sumDeductionCents } from '../../domain/mileage/rates';
import { changeRoundTrip, suggestDistance, type TripFormValues } from '../../domain/mileage/tripForm';
import { formatMoney } from '../../domain/money';
import { parseDecimal } from '../../domain/numbers';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { fetchOneWayMiles } from '../../store/actions/trips';
import { selectMileageRates } from '../../store/selectors/profile';

/** A trip's round-trip switch and its miles, with an estimate on request and the deduction that they give. */
export function DistanceFields({ form }: { form: Form<TripFormValues> }): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const rates = useAppSelector(selectMileageRates);
  const { date, roundTrip } = form.values;
  const estimation = useMutation({
    mutationFn: ({ origin, destination }: TripFormValues) => dispatch(fetchOneWayMiles(origin, destination)),
    onSuccess(oneWayMiles, requestValues) {
      // A slow reply must not replace miles that the user has typed since the request.
      if (requestValues.miles === form.values.miles) {
        form.setValues(suggestDistance(oneWayMiles, roundTrip));
      }
    },
    onError: showError,
  });
  const miles = parseDecimal(form.values.miles, 1) ?? 0;
  const deduction = formatMoney(sumDeductionCents([{ date, miles }], rates));
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Round trip"
          value={roundTrip}
          onChange={value => form.setValues(changeRoundTrip(form.values, value))}
        />
      </ListCard>
      <TextField
        label={roundTrip ? 'Miles, there and back' : 'Miles'}
        kind="decimal"
        hint={`${deduction} deduction at $${formatRateDollars(getCentsPerMile(rates, date))} a mile`}
        suffix={
          <Button
            label="Estimate"
            variant="plain"
            size="small"
            isBusy={estimation.isPending}
            onPress={() => estimation.mutate(form.values)}
          />
        }
        {...form.bindField('miles')}
        onChange={text => form.setValues({ miles: text, suggestedOneWayMiles: null })}
      />
    </>
  );
}
