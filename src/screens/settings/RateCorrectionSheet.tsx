import type { ReactElement } from 'react';
import { z } from 'zod';

import { useToast } from '../../components/common';
import { TextField, useForm } from '../../components/form';
import { Button, Sheet } from '../../components/ui';
import { describeRatePeriod, getRatePeriod } from '../../domain/mileage/rateHistory';
import { formatRateDollars, mileageRateSchema } from '../../domain/mileage/rates';
import { useAppDispatch } from '../../hooks/useStore';
import { correctMileageRate } from '../../store/actions/mileageRates';
import { deleteRows } from '../../store/actions/rows';
import type { MileageRate } from '../../types/api';
import { useTripCountText } from './useTripCountText';

const schema = z.object({ centsPerMile: mileageRateSchema });

interface RateCorrectionProps {
  rates: readonly MileageRate[];
  rate: MileageRate;
  onClose(): void;
}

export function RateCorrectionSheet(props: RateCorrectionProps): ReactElement {
  return (
    <Sheet title={describeRatePeriod(getRatePeriod(props.rates, props.rate))} onClose={props.onClose}>
      <RateCorrectionForm {...props} />
    </Sheet>
  );
}

function RateCorrectionForm({ rates, rate, onClose }: RateCorrectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const tripCountText = useTripCountText(getRatePeriod(rates, rate));
  const form = useForm({
    initialValues: { centsPerMile: formatRateDollars(rate.centsPerMile) },
    schema,
    onSubmit({ centsPerMile }) {
      dispatch(correctMileageRate(rate.id, centsPerMile));
      onClose();
    },
  });

  function removeRate(): void {
    const onUndo = dispatch(deleteRows('mileageRates', [rate.id], 'a mileage rate'));
    onClose();
    showToast({ message: 'Rate removed', onUndo });
  }

  return (
    <>
      <TextField
        label="Mileage rate"
        kind="money"
        suffix="a mile"
        hint={`This changes the deduction on ${tripCountText} already logged. To change it only from a date, add a new rate.`}
        {...form.bindField('centsPerMile')}
      />
      <Button label="Correct this rate" onPress={form.submit} />
      {rates.length > 1 && (
        <Button label="Remove this rate" variant="danger" onPress={() => runAction(removeRate)} />
      )}
    </>
  );
}
