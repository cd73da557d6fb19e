import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/common';
import { useAppDispatch } from '../../hooks/useStore';
import { invoiceOrder } from '../../store/actions/invoices';

/** Returns a function that creates an order's invoice and opens it. */
export function useInvoiceOrder(): (orderId: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAction } = useToast();
  return orderId =>
    runAction(() => navigation.navigate('InvoiceDetail', { invoiceId: dispatch(invoiceOrder(orderId)) }));
}
