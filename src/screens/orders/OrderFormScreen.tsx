import { type ReactElement, useState } from 'react';

import { useDiscardGuard, useForm } from '../../components/form';
import { Button, Screen } from '../../components/ui';
import { orderFormSchema, toOrderFormValues } from '../../domain/orders/orderForm';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { createOrder, editOrder } from '../../store/actions/orders';
import { selectSuggestedFee } from '../../store/selectors/companies';
import type { ScreenProps } from '../../types/navigation';
import { OrderFields } from './OrderFields';

export function OrderFormScreen({ navigation, route: { params } }: ScreenProps<'OrderForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const [initialOrder] = useState(useRow('orders', params.orderId));
  const company = useRow('companies', initialOrder?.companyId ?? params.companyId) ?? null;
  const feeCents = useAppSelector(state => selectSuggestedFee(state, company?.id).feeCents);
  const form = useForm({
    initialValues: toOrderFormValues(initialOrder ?? { startsAt: params.startsAt, feeCents }, company),
    schema: orderFormSchema,
    onSubmit(input) {
      if (initialOrder) {
        dispatch(editOrder(initialOrder, input));
        navigation.goBack();
      } else {
        navigation.replace('OrderDetail', { orderId: dispatch(createOrder(input)) });
      }
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      title={initialOrder ? 'Edit order' : 'New order'}
      navigationButton="close"
      footer={<Button label="Save order" onPress={form.submit} />}
    >
      <OrderFields form={form} orderId={initialOrder?.id} isFeeAgreed={Boolean(initialOrder)} />
    </Screen>
  );
}
