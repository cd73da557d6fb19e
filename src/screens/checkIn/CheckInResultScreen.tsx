import { type ReactElement, useState } from 'react';

import { MissingRecordScreen, RowSyncBanner, SuccessHeader, useToast } from '../../components/common';
import { Button, Row, Screen } from '../../components/ui';
import { canUndoCheckIn } from '../../domain/checkIn/savedCheckIn';
import { isPrivateClient } from '../../domain/companies/company';
import { formatShortMoney } from '../../domain/money';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { formatSignerNames, getSigningName } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { undoCheckIn } from '../../store/actions/checkIn';
import { selectOrderRecords } from '../../store/selectors/checkIn';
import { selectAgenda } from '../../store/selectors/orders';
import type { ScreenProps } from '../../types/navigation';
import { useInvoiceOrder } from '../orders/useInvoiceOrder';
import { PaidNowSheet } from '../payments/PaidNowSheet';
import { CheckInChanges } from './CheckInChanges';

export function CheckInResultScreen({
  navigation,
  route: { params: checkIn },
}: ScreenProps<'CheckInResult'>): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const now = useNow();
  const orderId = checkIn.plan.appointment.id;
  const records = useAppSelector(state => selectOrderRecords(state, orderId));
  const nextOrder = useAppSelector(state => selectAgenda(state, now).pendingCheckIns[0]?.order);
  if (!records) {
    return <MissingRecordScreen title="Check-in" noun="order" />;
  }
  const { summary } = records;

  function reopenCheckIn(): void {
    dispatch(undoCheckIn(checkIn));
    navigation.replace('CheckIn', { orderId });
    showToast({ message: 'Check-in undone' });
  }

  const isBillable = summary.toInvoiceCents > 0;
  const footer = (
    <>
      {isBillable && <BillingButtons summary={summary} />}
      <Button
        label={nextOrder ? `Next check-in: ${getSigningName(nextOrder.signerNames)}` : 'Done'}
        variant={isBillable ? 'secondary' : 'primary'}
        onPress={() =>
          nextOrder ? navigation.replace('CheckIn', { orderId: nextOrder.id }) : navigation.goBack()
        }
      />
    </>
  );
  return (
    <Screen title="" navigationButton="close" footer={footer}>
      <SuccessHeader
        title="Records updated"
        subtitle={joinDetails(formatSignerNames(summary.order.signerNames), summary.company?.name)}
      />
      <RowSyncBanner rowId={orderId} />
      <CheckInChanges plan={checkIn.plan} records={records} />
      {canUndoCheckIn(checkIn, records) && (
        <Button label="Undo check-in" variant="plain" size="small" onPress={() => runAction(reopenCheckIn)} />
      )}
    </Screen>
  );
}

function BillingButtons({ summary }: { summary: OrderSummary }): ReactElement {
  const invoiceOrder = useInvoiceOrder();
  const [isPaidNowOpen, setIsPaidNowOpen] = useState(false);
  const { order, company, toInvoiceCents } = summary;
  const amount = formatShortMoney(toInvoiceCents);
  if (!isPrivateClient(company)) {
    return (
      <Button
        label={joinDetails('Create invoice', amount)}
        icon="receipt-long"
        onPress={() => invoiceOrder(order.id)}
      />
    );
  }
  return (
    <Row gap="s" flexWrap="wrap">
      <Button
        label={joinDetails('Paid now', amount)}
        icon="payments"
        isFlexible
        onPress={() => setIsPaidNowOpen(true)}
      />
      <Button label="Invoice" variant="tinted" isFlexible onPress={() => invoiceOrder(order.id)} />
      {isPaidNowOpen && <PaidNowSheet summary={summary} onClose={() => setIsPaidNowOpen(false)} />}
    </Row>
  );
}
