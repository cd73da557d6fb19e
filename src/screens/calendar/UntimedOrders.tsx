import type { ReactElement } from 'react';

import { Box, Row, Text } from '../../components/ui';
import type { CalendarDay } from '../../domain/calendar/week';
import { formatDate } from '../../domain/dates';
import { formatSignerNames, getSigningName } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import type { CalendarDate } from '../../types/records';
import { ORDER_STATUS_STYLES } from '../orders/OrderStatusBadge';
import { EventChip } from './EventChip';
import { GUTTER_WIDTH } from './gridMetrics';

interface UntimedOrdersProps {
  days: readonly CalendarDay[];
  onOpenOrder(orderId: string): void;
  onOpenDay(date: CalendarDate): void;
}

/** The row above the hours, for orders with a date but no time. Several on one day share a chip that lists the day. */
export function UntimedOrders({ days, onOpenOrder, onOpenDay }: UntimedOrdersProps): ReactElement | null {
  if (days.every(day => day.untimedOrders.length === 0)) {
    return null;
  }

  function renderChip({ date, untimedOrders }: CalendarDay): ReactElement | null {
    const [first] = untimedOrders;
    if (!first) {
      return null;
    }
    const isSingle = untimedOrders.length === 1;
    const names = untimedOrders.map(({ order }) => formatSignerNames(order.signerNames));
    return (
      <EventChip
        aria-label={joinDetails(...names, `${formatDate(date, 'EEEE')}, no time yet`)}
        tone={isSingle ? ORDER_STATUS_STYLES[first.status].tone : 'neutral'}
        text={isSingle ? getSigningName(first.order.signerNames) : `×${untimedOrders.length}`}
        height={TOUCH_TARGET_SIZE}
        onPress={() => (isSingle ? onOpenOrder(first.order.id) : onOpenDay(date))}
      />
    );
  }

  return (
    <Row gap="none" pt="xs" pb="xxs" borderBottomWidth={1} borderColor="border">
      <Box width={GUTTER_WIDTH} pr="xs">
        <Text aria-hidden variant="micro" textAlign="right" allowFontScaling={false}>
          No time
        </Text>
      </Box>
      {days.map(day => (
        <Box key={day.date} flex={1}>
          {renderChip(day)}
        </Box>
      ))}
    </Row>
  );
}
