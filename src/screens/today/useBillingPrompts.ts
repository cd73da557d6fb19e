import { useNavigation } from '@react-navigation/native';

import { describeDueDate, sumBalances } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraftInvoices, selectOverdueInvoices } from '../../store/selectors/invoices';
import { selectOrdersToInvoice, selectPipeline } from '../../store/selectors/orders';
import type { Prompt } from './prompt';

/** Returns the money that is slipping: overdue, not sent, and not invoiced. */
export function useBillingPrompts(): Prompt[] {
  const navigation = useNavigation();
  const today = useToday();
  const overdueInvoices = useAppSelector(state => selectOverdueInvoices(state, today));
  const draftInvoices = useAppSelector(selectDraftInvoices);
  const ordersToInvoice = useAppSelector(selectOrdersToInvoice);
  const pipeline = useAppSelector(selectPipeline);
  const prompts: Prompt[] = [];

  if (overdueInvoices[0]) {
    const lateness = describeDueDate(overdueInvoices[0], today);
    prompts.push({
      key: 'overdue',
      icon: 'error',
      tone: 'danger',
      title: `${formatMoney(sumBalances(overdueInvoices))} overdue`,
      subtitle: joinDetails(
        formatCount(overdueInvoices.length, 'invoice'),
        overdueInvoices.length > 1 ? `oldest ${lateness}` : lateness,
      ),
      onPress: () => navigation.navigate('Invoices', { filter: 'overdue' }),
    });
  }
  if (draftInvoices.length > 0) {
    prompts.push({
      key: 'notSent',
      icon: 'drafts',
      tone: 'info',
      title: `${formatMoney(sumBalances(draftInvoices))} not sent`,
      subtitle: formatCount(draftInvoices.length, 'draft invoice'),
      onPress: () => navigation.navigate('Invoices', { filter: 'draft' }),
    });
  }
  if (ordersToInvoice.length > 0) {
    prompts.push({
      key: 'toInvoice',
      icon: 'receipt-long',
      tone: 'warning',
      title: `${formatCount(ordersToInvoice.length, 'signing')} to invoice`,
      subtitle: `${formatMoney(pipeline.toInvoice)} in all`,
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Orders', params: { filter: 'toInvoice' } }, { pop: true }),
    });
  }
  return prompts;
}
