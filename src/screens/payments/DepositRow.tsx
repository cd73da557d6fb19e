import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowSyncBadge } from '../../components/common';
import { Amount, IconTile, ListRow } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { type Deposit, describePaymentMethod } from '../../domain/payments/deposit';
import { formatCount, joinDetails } from '../../domain/text';
import type { CalendarDate } from '../../types/records';

export function DepositRow({ deposit, today }: { deposit: Deposit; today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const { payments } = deposit;
  return (
    <ListRow
      title={describePaymentMethod(deposit)}
      subtitle={joinDetails(
        formatShortDate(deposit.receivedOn, today),
        payments.length > 1 && formatCount(payments.length, 'invoice'),
      )}
      leading={<IconTile name="south-west" tone="primary" />}
      trailing={
        <>
          <Amount>{formatMoney(deposit.amountCents)}</Amount>
          {payments[0] && <RowSyncBadge rowId={payments[0].id} />}
        </>
      }
      onPress={() => navigation.navigate('PaymentReceipt', { depositId: deposit.id })}
    />
  );
}
