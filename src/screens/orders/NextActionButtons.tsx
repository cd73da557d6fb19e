import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui';
import { isPrivateClient } from '../../domain/companies/company';
import { formatMoney } from '../../domain/money';
import type { NextAction } from '../../domain/orders/nextAction';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { PaidNowSheet } from '../payments/PaidNowSheet';
import { useInvoiceOrder } from './useInvoiceOrder';

export function NextActionButtons({
  summary,
  action,
}: {
  summary: OrderSummary;
  action: NextAction;
}): ReactElement {
  const navigation = useNavigation();
  const invoiceOrder = useInvoiceOrder();
  const orderId = summary.order.id;
  switch (action.kind) {
    case 'setTime':
      return (
        <Button
          label="Set the time"
          icon="event"
          onPress={() => navigation.navigate('OrderForm', { orderId })}
        />
      );
    case 'startAppointment':
      return (
        <Button
          label="Start appointment"
          icon="play-arrow"
          onPress={() => navigation.navigate('Appointment', { orderId })}
        />
      );
    case 'checkIn':
      return (
        <Button
          label="Check in"
          icon="how-to-reg"
          onPress={() => navigation.navigate('CheckIn', { orderId })}
        />
      );
    case 'createInvoice':
      return (
        <>
          <Button
            label={`Create invoice · ${formatMoney(action.amountCents)}`}
            icon="receipt-long"
            onPress={() => invoiceOrder(orderId)}
          />
          {isPrivateClient(summary.company) && <PaidNowButton summary={summary} />}
        </>
      );
    case 'sendInvoice':
      return (
        <Button
          label={`Review and send · ${formatMoney(action.invoice.totalCents)}`}
          icon="send"
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: action.invoice.invoice.id })}
        />
      );
    case 'recordPayment':
      return (
        <Button
          label={`Record payment · ${formatMoney(action.invoice.balanceCents)}`}
          icon="payments"
          onPress={() => navigation.navigate('RecordPayment', { invoiceId: action.invoice.invoice.id })}
        />
      );
  }
}

function PaidNowButton({ summary }: { summary: OrderSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Paid now" icon="payments" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && <PaidNowSheet summary={summary} onClose={() => setIsOpen(false)} />}
    </>
  );
}
