import type { ReactElement } from 'react';

import {
  Amount,
  Banner,
  Button,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../components/ui';
import { describeHoliday } from '../../domain/calendar/holidays';
import type { CalendarDay } from '../../domain/calendar/week';
import { formatDate, formatTime } from '../../domain/dates';
import { formatShortMoney } from '../../domain/money';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { getEndTime } from '../../domain/orders/orderStatus';
import { getOrderValueCents, type OrderSummary } from '../../domain/orders/orderSummary';
import { formatSignerNames, getSigningName } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

interface DaySheetProps {
  day: CalendarDay;
  onOpenOrder(orderId: string): void;
  onBook(): void;
  onClose(): void;
}

/** One day in full: its holiday, signings and deadlines. */
export function DaySheet({ day, onOpenOrder, onBook, onClose }: DaySheetProps): ReactElement {
  const deadlines = day.blocks.filter(block => block.kind === 'deadline');
  return (
    <Sheet title={formatDate(day.date, 'EEEE, MMMM d')} onClose={onClose}>
      {day.holiday && (
        <Banner tone="danger" icon="flag" title={describeHoliday(day.holiday)} message="Federal holiday" />
      )}
      <ListCard>
        {day.orders.map(summary => (
          <SigningRow
            key={summary.order.id}
            summary={summary}
            onPress={() => onOpenOrder(summary.order.id)}
          />
        ))}
        {deadlines.map(({ summary: { order, company }, startTime }) => (
          <ListRow
            key={order.id}
            title={`${getSigningName(order.signerNames)} documents due`}
            subtitle={joinDetails(formatTime(startTime), company?.name)}
            leading={<IconTile name="local-shipping" tone="warning" />}
            onPress={() => onOpenOrder(order.id)}
          />
        ))}
        {day.orders.length + deadlines.length === 0 && (
          <ListRow title="Nothing booked" leading={<IconTile name="event-available" tone="neutral" />} />
        )}
      </ListCard>
      <Button label={`Book a signing on ${formatDate(day.date, 'MMM d')}`} icon="add" onPress={onBook} />
    </Sheet>
  );
}

function SigningRow({ summary, onPress }: { summary: OrderSummary; onPress(): void }): ReactElement {
  const { order, company, sortTime } = summary;
  const endTime = getEndTime(order);
  return (
    <Touchable py="m" gap="xxs" onPress={onPress}>
      <Row>
        <Text variant="captionStrong" color="textSecondary" flex={1}>
          {endTime === null ? 'No time yet' : `${formatTime(sortTime)} – ${formatTime(endTime)}`}
        </Text>
        <OrderStatusBadge summary={summary} />
      </Row>
      <Row alignItems="flex-start">
        <Text variant="bodyStrong" flex={1} numberOfLines={2}>
          {formatSignerNames(order.signerNames)}
        </Text>
        <Amount>{formatShortMoney(getOrderValueCents(summary))}</Amount>
      </Row>
      <Text variant="caption" numberOfLines={2}>
        {joinDetails(DOCUMENT_TYPE_LABELS[order.docType], company?.name)}
      </Text>
      {order.address !== '' && (
        <Text variant="caption" numberOfLines={2}>
          {order.address}
        </Text>
      )}
    </Touchable>
  );
}
