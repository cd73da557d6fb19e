import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { PaymentReceiptScreen } from './PaymentReceiptScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';

export type PaymentRoutes = {
  RecordPayment: { invoiceId?: string; companyId?: string };
  PaymentReceipt: { depositId: string };
};

export const paymentScreens = (
  <Stack.Group>
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="PaymentReceipt" component={PaymentReceiptScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
