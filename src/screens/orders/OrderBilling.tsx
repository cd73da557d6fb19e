import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { Amount, Banner, IconButton, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { isPrivateClient } from '../../domain/companies/company';
import { formatMoney } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { ORDER_FEE_LABELS } from '../../domain/orders/orderLabels';
import { isChargeToInvoice, type OrderSummary } from '../../domain/orders/orderSummary';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteRows } from '../../store/actions/rows';
import { selectOrdersToInvoice } from '../../store/selectors/orders';
import type { CalendarDate } from '../../types/records';
import { InvoiceRow } from '../invoices/InvoiceRow';

/** An order's invoices, and its charges that are on none. */
export function OrderBilling({
  summary,
  today,
}: {
  summary: OrderSummary;
  today: CalendarDate;
}): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const { companyId } = summary.order;
  const companyOrders = useAppSelector(selectOrdersToInvoice).filter(
    ({ order }) => order.companyId === companyId,
  );
  const charges = summary.charges.filter(isChargeToInvoice);
  if (charges.length === 0 && summary.invoices.length === 0) {
    return null;
  }

  function removeFee(feeId: string): Promise<void> {
    return runAction(() =>
      showToast({ message: 'Fee removed', onUndo: dispatch(deleteRows('orderFees', [feeId], 'a fee')) }),
    );
  }

  return (
    <Section title="Billing">
      <ListCard>
        {charges.map(({ id, fee, amountCents }) => (
          <ListRow
            key={id}
            title={fee ? ORDER_FEE_LABELS[fee.kind] : 'Signing fee'}
            subtitle="Not invoiced yet"
            leading={<IconTile name="receipt-long" tone="warning" />}
            trailing={<Amount>{formatMoney(amountCents)}</Amount>}
            action={
              fee && (
                <IconButton
                  icon="delete-outline"
                  label="Remove fee"
                  variant="plain"
                  color="textSecondary"
                  onPress={() => removeFee(id)}
                />
              )
            }
          />
        ))}
        {summary.invoices.map(invoice => (
          <InvoiceRow key={invoice.invoice.id} summary={invoice} today={today} />
        ))}
      </ListCard>
      {charges.length > 0 && companyOrders.length > 1 && !isPrivateClient(summary.company) && (
        <Banner
          tone="info"
          icon="library-add"
          title={`Bill ${companyOrders.length} orders on one invoice`}
          message={`${formatMoney(sumBy(companyOrders, order => order.toInvoiceCents))} to invoice for this company`}
          onPress={() => navigation.navigate('InvoiceEditor', { companyId })}
        />
      )}
    </Section>
  );
}
