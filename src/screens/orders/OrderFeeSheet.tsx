import type { ReactElement } from 'react';
import { z } from 'zod';

import { ChipField, TextField, useForm } from '../../components/form';
import { Button, Sheet, toOptions } from '../../components/ui';
import { positiveMoneySchema } from '../../domain/fieldSchemas';
import { ORDER_FEE_LABELS } from '../../domain/orders/orderLabels';
import { useAppDispatch } from '../../hooks/useStore';
import { addOrderFee } from '../../store/actions/orders';
import type { OrderFeeKind } from '../../types/api';

const schema = z.object({ kind: z.custom<OrderFeeKind>(), amount: positiveMoneySchema });

interface OrderFeeProps {
  orderId: string;
  onClose(): void;
}

export function OrderFeeSheet(props: OrderFeeProps): ReactElement {
  return (
    <Sheet title="Add a fee" onClose={props.onClose}>
      <OrderFeeForm {...props} />
    </Sheet>
  );
}

function OrderFeeForm({ orderId, onClose }: OrderFeeProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: { kind: 'trip', amount: '' },
    schema,
    onSubmit({ kind, amount }) {
      dispatch(addOrderFee(orderId, kind, amount));
      onClose();
    },
  });
  return (
    <>
      <ChipField label="Kind" options={toOptions(ORDER_FEE_LABELS)} {...form.bindField('kind')} />
      <TextField label="Amount" kind="money" {...form.bindField('amount')} />
      <Button label="Add fee" onPress={form.submit} />
    </>
  );
}
