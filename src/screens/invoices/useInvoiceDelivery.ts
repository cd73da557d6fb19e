import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { describeError, useToast } from '../../components/common';
import { getRecipient } from '../../domain/invoices/invoiceSummary';
import { useAppDispatch, useRow } from '../../hooks/useStore';
import { sendInvoice, setRecipientEmail } from '../../store/actions/invoiceDelivery';
import { markInvoiceSent } from '../../store/actions/invoices';

interface InvoiceDelivery {
  email: string;
  isSending: boolean;
  isAskingForEmail: boolean;
  errorMessage: string | null;
  /** Emails the invoice, first asking for an address when there is none. */
  send(): void;
  sendTo(email: string): void;
  askForEmail(): void;
  cancelAskingForEmail(): void;
  markSent(): void;
}

export function useInvoiceDelivery(invoiceId: string): InvoiceDelivery {
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const invoice = useRow('invoices', invoiceId);
  const company = useRow('companies', invoice?.companyId);
  const email = invoice ? getRecipient(invoice, company).email : '';
  const [isAskingForEmail, setIsAskingForEmail] = useState(false);
  const sending = useMutation({
    mutationFn(address: string) {
      dispatch(setRecipientEmail(invoiceId, address));
      return dispatch(sendInvoice(invoiceId));
    },
    onMutate: () => ({ previousEmailedAt: invoice?.emailedAt }),
    onSuccess: (_result, address) => showToast({ message: `Sent to ${address}` }),
  });
  // When only the reply was lost, a later sync shows that the email did go out.
  const hasFailed = sending.isError && sending.context?.previousEmailedAt === invoice?.emailedAt;

  function sendTo(address: string): void {
    setIsAskingForEmail(false);
    sending.mutate(address);
  }

  return {
    email,
    isSending: sending.isPending,
    isAskingForEmail,
    errorMessage: hasFailed ? describeError(sending.error) : null,
    send: () => (email === '' ? setIsAskingForEmail(true) : sendTo(email)),
    sendTo,
    askForEmail: () => setIsAskingForEmail(true),
    cancelAskingForEmail: () => setIsAskingForEmail(false),
    markSent() {
      sending.reset();
      void runAction(() => dispatch(markInvoiceSent(invoiceId)));
    },
  };
}
