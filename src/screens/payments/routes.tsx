import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { PaymentReceiptScreen } from './PaymentReceiptScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';

export type PaymentRoutes = {
  /** recipientName selects one person among the invoices of the private-client company. */
  RecordPayment: { invoiceId?: string; companyId?: string; recipientName?: string };
  PaymentReceipt: { depositId: string };
};

export const paymentScreens = (
  <Stack.Group>
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="PaymentReceipt" component={PaymentReceiptScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
