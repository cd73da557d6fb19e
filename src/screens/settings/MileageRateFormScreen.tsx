import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { DateField, TextField, useDiscardGuard, useForm } from '../../components/form';
import { Amount, Banner, Button, CheckRow, ListCard, Screen, Section, Text } from '../../components/ui';
import { formatDate } from '../../domain/dates';
import { describeRatePeriod, getNewRatePeriod, IRS_RATES } from '../../domain/mileage/rateHistory';
import {
  formatRateDollars,
  getCentsPerMile,
  LATEST_IRS_RATE,
  mileageRateSchema,
} from '../../domain/mileage/rates';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { addMileageRate } from '../../store/actions/mileageRates';
import { selectMileageRates } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/navigation';
import { useTripCountText } from './useTripCountText';

const schema = z.object({ centsPerMile: mileageRateSchema, effectiveFrom: z.string() });

const SUGGESTIONS = IRS_RATES.map(rate => ({ ...rate, centsPerMile: formatRateDollars(rate.centsPerMile) }));

export function MileageRateFormScreen({ navigation }: ScreenProps<'MileageRateForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const rates = useAppSelector(selectMileageRates);
  const form = useForm({
    initialValues: { centsPerMile: formatRateDollars(getCentsPerMile(rates, today)), effectiveFrom: today },
    schema,
    onSubmit(rate) {
      dispatch(addMileageRate(rate));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const period = getNewRatePeriod(rates, form.values.effectiveFrom);
  const tripCountText = useTripCountText(period);
  return (
    <Screen
      title="New mileage rate"
      navigationButton="close"
      footer={<Button label="Save rate" onPress={form.submit} />}
    >
      <TextField label="Mileage rate" kind="money" suffix="a mile" {...form.bindField('centsPerMile')} />
      <DateField label="Applies from" {...form.bindField('effectiveFrom')} />
      <Banner
        tone="info"
        icon="history"
        title={joinDetails(describeRatePeriod(period), tripCountText)}
        message="Earlier trips keep their rate."
      />
      <Section title="IRS business rates">
        <ListCard>
          {SUGGESTIONS.map(suggestion => (
            <CheckRow
              key={suggestion.effectiveFrom}
              title={`From ${formatDate(suggestion.effectiveFrom)}`}
              trailing={<Amount>${suggestion.centsPerMile}</Amount>}
              value={isEqual(suggestion, form.values)}
              onChange={() => form.setValues(suggestion)}
            />
          ))}
        </ListCard>
        <Text variant="caption">
          The latest rate we know is from {formatDate(LATEST_IRS_RATE.effectiveFrom, 'yyyy')}. Please confirm
          the one you use at irs.gov.
        </Text>
      </Section>
    </Screen>
  );
}
