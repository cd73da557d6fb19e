import type { ReactElement } from 'react';
import { z } from 'zod';

import { ChipField, useForm } from '../../components/form';
import { Button, Sheet, toOptions } from '../../components/ui';
import { trackingNumberSchema } from '../../domain/checkIn/checkInForm';
import { DOCUMENTS_STATUS_LABELS } from '../../domain/orders/orderLabels';
import { useAppDispatch } from '../../hooks/useStore';
import { markDocumentsReturned } from '../../store/actions/orders';
import type { DocumentsStatus, Order } from '../../types/api';
import { TrackingNumberField } from '../checkIn/TrackingNumberField';

const RETURNED_STATUSES: DocumentsStatus[] = ['shipped', 'dropped_off', 'scanned', 'not_required'];

const schema = z.object({
  documentsStatus: z.custom<DocumentsStatus>(),
  trackingNumber: trackingNumberSchema,
});

interface ReturnDocumentsProps {
  order: Order;
  onClose(): void;
}

export function ReturnDocumentsSheet(props: ReturnDocumentsProps): ReactElement {
  return (
    <Sheet title="Return the documents" onClose={props.onClose}>
      <ReturnDocumentsForm {...props} />
    </Sheet>
  );
}

function ReturnDocumentsForm({ order, onClose }: ReturnDocumentsProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: {
      documentsStatus: RETURNED_STATUSES.includes(order.documentsStatus) ? order.documentsStatus : 'shipped',
      trackingNumber: order.trackingNumber,
    },
    schema,
    onSubmit({ documentsStatus, trackingNumber }) {
      dispatch(
        markDocumentsReturned(order.id, documentsStatus, documentsStatus === 'shipped' ? trackingNumber : ''),
      );
      onClose();
    },
  });
  return (
    <>
      <ChipField
        label="How they went back"
        options={toOptions(DOCUMENTS_STATUS_LABELS, RETURNED_STATUSES)}
        {...form.bindField('documentsStatus')}
      />
      {form.values.documentsStatus === 'shipped' && (
        <TrackingNumberField {...form.bindField('trackingNumber')} />
      )}
      <Button label="Mark as returned" onPress={form.submit} />
    </>
  );
}
