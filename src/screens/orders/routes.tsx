import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrderFormScreen } from './OrderFormScreen';

export type OrderRoutes = {
  OrderDetail: { orderId: string; opensDocuments?: boolean };
  OrderForm: { orderId?: string; startsAt?: string; companyId?: string };
};

export const orderScreens = (
  <Stack.Group>
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="OrderForm" component={OrderFormScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
