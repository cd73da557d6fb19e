import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { IconButton } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { shareInvoice } from '../../store/actions/invoiceDelivery';

export function ShareInvoiceButton({ invoiceId }: { invoiceId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const sharing = useMutation({ mutationFn: () => dispatch(shareInvoice(invoiceId)), onError: showError });
  return (
    <IconButton icon="ios-share" label="Share PDF" isDisabled={sharing.isPending} onPress={sharing.mutate} />
  );
}
