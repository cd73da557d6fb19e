import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box, Card, Icon, type IconName, Row, Text } from '../../components/ui';
import { ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import { getBillingState, type OrderSummary } from '../../domain/orders/orderSummary';
import { type Tone, TONES } from '../../theme/colors';
import type { CalendarDate } from '../../types/records';
import { ORDER_STATUS_STYLES } from './OrderStatusBadge';

const NARROW_SCREEN_WIDTH = 360;

interface Step {
  label: string;
  isReached: boolean;
  /** Set on a step that went wrong. */
  tone?: Tone;
  icon?: IconName;
}

/** The five stages from accepted to paid. */
export function OrderStepper({
  summary,
  today,
}: {
  summary: OrderSummary;
  today: CalendarDate;
}): ReactElement {
  const steps = listSteps(summary, today);
  const labelFontSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 10 : 11;
  return (
    <Card
      accessible
      role="img"
      aria-label={`Status: ${ORDER_STATUS_LABELS[summary.status]}`}
      flexDirection="row"
      gap="none"
      px="xs"
      py="m"
    >
      {steps.map((step, index) => (
        <Box key={step.label} flex={1} alignItems="center" gap="xs" pt="xxs">
          <Row gap="none" alignSelf="stretch">
            <Connector from={steps[index - 1]} to={step} />
            <Box
              width={24}
              height={24}
              borderRadius="round"
              alignItems="center"
              justifyContent="center"
              bg={step.isReached ? TONES[step.tone ?? 'primary'].color : 'surfaceMuted'}
            >
              {step.isReached && <Icon name={step.icon ?? 'check'} size={16} color="onPrimary" />}
            </Box>
            <Connector from={step} to={steps[index + 1]} />
          </Row>
          <Text
            variant="micro"
            width={80}
            fontSize={labelFontSize}
            letterSpacing={-0.3}
            textAlign="center"
            color={step.isReached ? 'text' : 'textSecondary'}
            allowFontScaling={false}
          >
            {step.label}
          </Text>
        </Box>
      ))}
    </Card>
  );
}

function Connector({ from, to }: { from: Step | undefined; to: Step | undefined }): ReactElement {
  const color = from?.isReached && to?.isReached ? 'primary' : 'border';
  return <Box flex={1} height={2} bg={from && to ? color : 'transparent'} />;
}

function listSteps(summary: OrderSummary, today: CalendarDate): Step[] {
  const { status, startsAt } = summary.order;
  const billingState = getBillingState(summary, today);
  const statusStep = { label: ORDER_STATUS_LABELS[status], isReached: true, ...ORDER_STATUS_STYLES[status] };
  return [
    { label: 'Accepted', isReached: true },
    status === 'rescheduled'
      ? statusStep
      : { label: 'Scheduled', isReached: startsAt !== null || status === 'completed' },
    status === 'no_show' || status === 'cancelled'
      ? statusStep
      : { label: 'Completed', isReached: status === 'completed' },
    billingState === 'overdue'
      ? { label: 'Overdue', isReached: true, tone: 'danger', icon: 'priority-high' }
      : { label: 'Invoiced', isReached: billingState === 'invoiced' || billingState === 'paid' },
    { label: 'Paid', isReached: billingState === 'paid' },
  ];
}
