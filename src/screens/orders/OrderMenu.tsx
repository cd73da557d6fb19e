import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useToast } from '../../components/common';
import { ActionSheet, IconButton } from '../../components/ui';
import { listSettableStatuses } from '../../domain/orders/orderChanges';
import { isOpenOrder, ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import { listBillableCharges, type OrderSummary } from '../../domain/orders/orderSummary';
import { getSigningName } from '../../domain/orders/signerNames';
import { useAppDispatch } from '../../hooks/useStore';
import { changeOrderStatus } from '../../store/actions/orders';
import { deleteRows } from '../../store/actions/rows';
import { PaidNowSheet } from '../payments/PaidNowSheet';
import { OrderFeeSheet } from './OrderFeeSheet';
import { ORDER_STATUS_STYLES } from './OrderStatusBadge';
import { useInvoiceOrder } from './useInvoiceOrder';

/** The "more" button of an order, and the sheets behind it. */
export function OrderMenu({ summary }: { summary: OrderSummary }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const invoiceOrder = useInvoiceOrder();
  const { showToast, runAction } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'status' | 'fee' | 'paidNow' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { order } = summary;
  const orderId = order.id;
  const signingName = getSigningName(order.signerNames);
  const isBillable = listBillableCharges(summary).length > 0;

  function deleteOrder(): void {
    const onUndo = dispatch(deleteRows('orders', [orderId], `the ${signingName} order`));
    navigation.goBack();
    showToast({ message: 'Order deleted. Its invoices, trips and journal entries are kept.', onUndo });
  }

  return (
    <>
      <IconButton icon="more-horiz" label="More actions" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={`${signingName} order`}
          onClose={closeSheet}
          actions={[
            isOpenOrder(order) && {
              label: 'Appointment mode',
              icon: 'play-arrow',
              tone: 'primary',
              onPress: () => navigation.navigate('Appointment', { orderId }),
            },
            isOpenOrder(order) && {
              label: 'Check in now',
              icon: 'how-to-reg',
              tone: 'primary',
              onPress: () => navigation.navigate('CheckIn', { orderId }),
            },
            {
              label: 'Change status',
              icon: 'swap-horiz',
              tone: 'info',
              onPress: () => setOpenSheet('status'),
            },
            isBillable && {
              label: 'Create invoice',
              icon: 'receipt-long',
              tone: 'info',
              onPress: () => invoiceOrder(orderId),
            },
            isBillable && {
              label: 'Paid now',
              icon: 'payments',
              tone: 'primary',
              onPress: () => setOpenSheet('paidNow'),
            },
            {
              label: 'Add a trip or print fee',
              icon: 'add-card',
              tone: 'primary',
              onPress: () => setOpenSheet('fee'),
            },
            {
              label: 'Add journal entry',
              icon: 'menu-book',
              tone: 'purple',
              onPress: () => navigation.navigate('JournalEntryForm', { orderId }),
            },
            {
              label: 'Log trip',
              icon: 'directions-car',
              tone: 'warning',
              onPress: () => navigation.navigate('TripForm', { orderId }),
            },
            {
              label: 'Add expense',
              icon: 'receipt',
              tone: 'warning',
              onPress: () => navigation.navigate('ExpenseForm', { orderId }),
            },
            {
              label: 'Delete order',
              icon: 'delete-outline',
              tone: 'danger',
              onPress: () => runAction(deleteOrder),
            },
          ]}
        />
      )}
      {openSheet === 'status' && (
        <ActionSheet
          title="Change status"
          onClose={closeSheet}
          actions={listSettableStatuses(order).map(status => ({
            ...ORDER_STATUS_STYLES[status],
            label: ORDER_STATUS_LABELS[status],
            detail: status === 'rescheduled' ? 'Clears the time until you set a new one' : undefined,
            onPress: () => runAction(() => dispatch(changeOrderStatus(orderId, status))),
          }))}
        />
      )}
      {openSheet === 'fee' && <OrderFeeSheet orderId={orderId} onClose={closeSheet} />}
      {openSheet === 'paidNow' && <PaidNowSheet summary={summary} onClose={closeSheet} />}
    </>
  );
}
