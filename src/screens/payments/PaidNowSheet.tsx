import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useToast } from '../../components/common';
import { ChipField } from '../../components/form';
import { Button, Sheet, Text, toOptions } from '../../components/ui';
import { formatMoney } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { listBillableCharges, type OrderSummary } from '../../domain/orders/orderSummary';
import { PAYMENT_METHOD_LABELS } from '../../domain/payments/deposit';
import { useAppDispatch } from '../../hooks/useStore';
import { recordPaidNow } from '../../store/actions/payments';
import type { PaymentMethod } from '../../types/api';

const METHOD_OPTIONS = toOptions<PaymentMethod>(PAYMENT_METHOD_LABELS, [
  'cash',
  'zelle',
  'card',
  'check',
  'other',
]);

/** Takes payment at the table: one step creates the invoice and pays it. */
export function PaidNowSheet({ summary, onClose }: { summary: OrderSummary; onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAction } = useToast();
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const amountCents = sumBy(listBillableCharges(summary), charge => charge.amountCents);

  function recordPayment(): void {
    const depositId = dispatch(recordPaidNow(summary.order.id, method));
    onClose();
    navigation.navigate('PaymentReceipt', { depositId });
  }

  return (
    <Sheet title="Paid now" onClose={onClose}>
      <Text color="textSecondary">This creates the invoice and marks it paid today.</Text>
      <ChipField label="Paid by" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
      <Button
        label={`Record ${formatMoney(amountCents)}`}
        icon="payments"
        onPress={() => runAction(recordPayment)}
      />
    </Sheet>
  );
}
