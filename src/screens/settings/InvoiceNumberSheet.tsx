import type { ReactElement } from 'react';
import { z } from 'zod';

import { TextField, useForm } from '../../components/form';
import { Button, Sheet, Text } from '../../components/ui';
import { createSequenceNumberSchema, formatSequenceNumber } from '../../domain/profile/invoiceNumbering';
import { useAppDispatch } from '../../hooks/useStore';
import { updateProfile } from '../../store/actions/profile';

interface InvoiceNumberProps {
  nextNumber: number;
  onClose(): void;
}

export function InvoiceNumberSheet(props: InvoiceNumberProps): ReactElement {
  return (
    <Sheet title="Next invoice number" onClose={props.onClose}>
      <InvoiceNumberForm {...props} />
    </Sheet>
  );
}

function InvoiceNumberForm({ nextNumber, onClose }: InvoiceNumberProps): ReactElement {
  const dispatch = useAppDispatch();
  const numberSchema = createSequenceNumberSchema(nextNumber);
  const form = useForm({
    initialValues: { minimumInvoiceNumber: String(nextNumber) },
    schema: z.object({ minimumInvoiceNumber: numberSchema }),
    onSubmit(values) {
      dispatch(updateProfile(values));
      onClose();
    },
  });
  const typedNumber = numberSchema.safeParse(form.values.minimumInvoiceNumber).data;
  return (
    <>
      <TextField label="Next number" kind="integer" {...form.bindField('minimumInvoiceNumber')} />
      <Text color="textSecondary" py="xs">
        Raise it to carry on from invoices you made elsewhere. It can’t be lowered afterwards.
      </Text>
      <Button
        label={typedNumber ? `Continue from ${formatSequenceNumber(typedNumber)}` : 'Save number'}
        onPress={form.submit}
      />
    </>
  );
}
