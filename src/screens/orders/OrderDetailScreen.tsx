import type { ReactElement } from 'react';

import { MissingRecordScreen, RowSyncBanner, SyncRefreshControl } from '../../components/common';
import { Amount, Box, Card, IconButton, Row, Screen, Section, Text, Timeline } from '../../components/ui';
import { toCalendarDate } from '../../domain/dates';
import { formatShortMoney } from '../../domain/money';
import { getNextAction } from '../../domain/orders/nextAction';
import { buildOrderHistory } from '../../domain/orders/orderHistory';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { getOrderValueCents } from '../../domain/orders/orderSummary';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useChildRows } from '../../hooks/useStore';
import { selectOrderSummary } from '../../store/selectors/orders';
import type { ScreenProps } from '../../types/navigation';
import { OrderDocuments } from '../attachments/OrderDocuments';
import { NextActionButtons } from './NextActionButtons';
import { OrderBilling } from './OrderBilling';
import { OrderFacts } from './OrderFacts';
import { OrderLinkedRecords, OrderTotals } from './OrderLinkedRecords';
import { OrderMenu } from './OrderMenu';
import { OrderStepper } from './OrderStepper';

const LONG_NAME_LENGTH = 30;

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { orderId, opensDocuments = false } = route.params;
  const now = useNow();
  const today = toCalendarDate(now);
  const summary = useAppSelector(state => selectOrderSummary(state, orderId));
  const events = useChildRows('orderEvents', orderId);
  if (!summary) {
    return <MissingRecordScreen title="Order" noun="order" />;
  }
  const { order, company } = summary;
  const signerNames = formatSignerNames(order.signerNames);
  const titleVariant = signerNames.length > LONG_NAME_LENGTH ? 'heading' : 'title';
  const nextAction = getNextAction(summary, now);
  const actions = (
    <>
      <IconButton
        icon="edit"
        label="Edit order"
        onPress={() => navigation.navigate('OrderForm', { orderId })}
      />
      <OrderMenu summary={summary} />
    </>
  );
  return (
    <Screen
      title="Order"
      actions={actions}
      footer={nextAction && <NextActionButtons summary={summary} action={nextAction} />}
      refreshControl={<SyncRefreshControl />}
    >
      <RowSyncBanner rowId={orderId} />
      <Box>
        <Row alignItems="flex-start">
          <Text role="heading" variant={titleVariant} flex={1} minWidth={0}>
            {signerNames}
          </Text>
          <Amount variant={titleVariant}>{formatShortMoney(getOrderValueCents(summary))}</Amount>
        </Row>
        <Text color="textSecondary" selectable>
          {joinDetails(DOCUMENT_TYPE_LABELS[order.docType], company?.name, order.fileNumber)}
        </Text>
      </Box>
      <OrderStepper summary={summary} today={today} />
      <OrderFacts summary={summary} today={today} opensDocuments={opensDocuments} />
      <OrderTotals summary={summary} />
      {order.notes !== '' && (
        <Card gap="xs">
          <Text variant="label">Notes</Text>
          <Text selectable>{order.notes}</Text>
        </Card>
      )}
      <OrderBilling summary={summary} today={today} />
      <OrderLinkedRecords orderId={orderId} />
      <OrderDocuments orderId={orderId} />
      <Section title="History">
        <Timeline items={buildOrderHistory(summary, events, today)} />
      </Section>
    </Screen>
  );
}
