import { type ReactElement, useState } from 'react';

import {
  Amount,
  Banner,
  Box,
  Button,
  FeatureCard,
  GroupedList,
  IconTile,
  ListRow,
  Screen,
  Text,
} from '../../components/ui';
import { formatDate } from '../../domain/dates';
import {
  describeRatePeriod,
  getRatePeriod,
  isRateOutdated,
  type RatePeriod,
} from '../../domain/mileage/rateHistory';
import { formatRateDollars, getCentsPerMile } from '../../domain/mileage/rates';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectMileageRates } from '../../store/selectors/profile';
import type { MileageRate } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { RateCorrectionSheet } from './RateCorrectionSheet';
import { useTripCountText } from './useTripCountText';

export function MileageRatesScreen({ navigation }: ScreenProps<'MileageRates'>): ReactElement {
  const today = useToday();
  const rates = useAppSelector(selectMileageRates);
  const [openRateId, setOpenRateId] = useState<string | null>(null);
  const openRate = rates.find(rate => rate.id === openRateId);
  const openForm = (): void => navigation.navigate('MileageRateForm');

  const header = (
    <>
      <FeatureCard>
        <Box gap="xs">
          <Text variant="label" color="onFeatureSecondary">
            Today’s rate
          </Text>
          <Text variant="display" color="onFeature">
            ${formatRateDollars(getCentsPerMile(rates, today))} a mile
          </Text>
          <Text color="onFeatureSecondary">Each trip uses the rate on its date.</Text>
        </Box>
      </FeatureCard>
      {isRateOutdated(rates, today) && (
        <Banner
          tone="warning"
          icon="update"
          title={`Confirm the rate for ${formatDate(today, 'yyyy')}`}
          message="The IRS sets one for each year."
          onPress={openForm}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Mileage rates"
      isScrollable={false}
      footer={<Button label="Add a new rate" icon="add" onPress={openForm} />}
    >
      <GroupedList
        header={header}
        groups={[{ key: 'rates', title: 'Your rates', items: rates }]}
        getKey={rate => rate.id}
        renderItem={rate => (
          <RateRow rate={rate} period={getRatePeriod(rates, rate)} onPress={() => setOpenRateId(rate.id)} />
        )}
      />
      {openRate && <RateCorrectionSheet rates={rates} rate={openRate} onClose={() => setOpenRateId(null)} />}
    </Screen>
  );
}

interface RateRowProps {
  rate: MileageRate;
  period: RatePeriod;
  onPress(): void;
}

function RateRow({ rate, period, onPress }: RateRowProps): ReactElement {
  const tripCountText = useTripCountText(period);
  return (
    <ListRow
      title={describeRatePeriod(period)}
      subtitle={tripCountText}
      leading={<IconTile name="directions-car" tone="warning" />}
      trailing={<Amount>${formatRateDollars(rate.centsPerMile)}</Amount>}
      onPress={onPress}
    />
  );
}
