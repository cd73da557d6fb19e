import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useContactActions } from '../../components/common';
import { Amount, Box, Button, FeatureCard, Row, Text, Touchable } from '../../components/ui';
import {
  formatDuration,
  formatRelativeDate,
  formatTime,
  MINUTE_MS,
  toCalendarDate,
} from '../../domain/dates';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { getSigningName } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectPipeline } from '../../store/selectors/orders';

export function NextSigningCard({
  summary: { order, company, sortTime },
  now,
}: {
  summary: OrderSummary;
  now: number;
}): ReactElement {
  const navigation = useNavigation();
  const { openDirections } = useContactActions();
  return (
    <FeatureCard>
      <Touchable gap="xxs" onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
        <Text variant="label" color="featureAccent">
          {describeCountdown(sortTime, now)}
        </Text>
        <Text variant="title" color="onFeature" numberOfLines={2}>
          {joinDetails(formatTime(sortTime), getSigningName(order.signerNames))}
        </Text>
        <Text variant="caption" color="onFeatureSecondary" numberOfLines={2}>
          {joinDetails(DOCUMENT_TYPE_LABELS[order.docType], company?.name, formatShortMoney(order.feeCents))}
        </Text>
        {order.address !== '' && (
          <Text variant="caption" color="onFeatureSecondary" numberOfLines={2}>
            {joinDetails(
              order.address,
              order.estimatedMiles !== null && `${Math.ceil(order.estimatedMiles)}\u00a0mi`,
            )}
          </Text>
        )}
      </Touchable>
      <Row gap="s" flexWrap="wrap">
        <Button
          label="Start appointment"
          icon="play-arrow"
          variant="featureAccent"
          size="small"
          isFlexible
          onPress={() => navigation.navigate('Appointment', { orderId: order.id })}
        />
        {order.address !== '' && (
          <Button
            label="Directions"
            icon="directions"
            variant="featureMuted"
            size="small"
            isFlexible
            onPress={() => openDirections(order.address)}
          />
        )}
      </Row>
    </FeatureCard>
  );
}

/** Leads Today with the money when no signing is ahead. */
export function NoSigningCard(): ReactElement {
  const { owed, toInvoice } = useAppSelector(selectPipeline);
  return (
    <FeatureCard>
      <Box gap="xxs">
        <Text variant="label" color="featureAccent">
          Owed to you
        </Text>
        <Amount variant="display" color="onFeature">
          {formatMoney(owed)}
        </Amount>
        <Text color="onFeatureSecondary">
          {joinDetails(`${formatMoney(toInvoice)} to invoice`, 'no signing scheduled')}
        </Text>
      </Box>
    </FeatureCard>
  );
}

function describeCountdown(startTime: number, now: number): string {
  if (startTime <= now) {
    return 'Signing now';
  }
  const date = toCalendarDate(startTime);
  const today = toCalendarDate(now);
  const countdown =
    date === today
      ? `in ${formatDuration(Math.ceil((startTime - now) / MINUTE_MS))}`
      : formatRelativeDate(date, today);
  return joinDetails('Next signing', countdown);
}
