import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useConfirm, useToast } from '../../components/common';
import { ActionSheet, IconButton } from '../../components/ui';
import {
  formatInvoiceNumber,
  type InvoiceSummary,
  isInvoiceOpen,
} from '../../domain/invoices/invoiceSummary';
import { useAppDispatch } from '../../hooks/useStore';
import { removeWriteOff, voidInvoice } from '../../store/actions/invoices';
import { WriteOffSheet } from './WriteOffSheet';

/** The "more" button of an invoice, and the sheets behind it. */
export function InvoiceMenu({
  summary,
  onEmail,
}: {
  summary: InvoiceSummary;
  onEmail(): void;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { runAction } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'writeOff' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const invoiceId = summary.invoice.id;
  const isDraft = summary.status === 'draft';
  const hasPayments = summary.paidCents > 0;

  async function confirmVoid(): Promise<void> {
    const message =
      'It stops counting as owed, and its signings can be invoiced again. Its number isn’t reused. This can’t be undone.';
    // With payments there is nothing to confirm: the action refuses and says why.
    if (
      hasPayments ||
      (await confirm({
        title: 'Void this invoice?',
        message,
        confirmLabel: 'Void invoice',
        isDestructive: true,
      }))
    ) {
      dispatch(voidInvoice(invoiceId));
    }
  }

  return (
    <>
      <IconButton icon="more-horiz" label="More actions" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={formatInvoiceNumber(summary.invoice)}
          onClose={closeSheet}
          actions={[
            isDraft && {
              label: 'Edit invoice',
              icon: 'edit',
              tone: 'info',
              onPress: () => navigation.navigate('InvoiceEditor', { invoiceId }),
            },
            isDraft && {
              label: 'Record payment',
              icon: 'payments',
              tone: 'primary',
              onPress: () => navigation.navigate('RecordPayment', { invoiceId }),
            },
            {
              label: isDraft ? 'Change the email and send' : 'Email a copy',
              icon: 'send',
              tone: 'info',
              onPress: onEmail,
            },
            {
              label: 'Your business details',
              icon: 'storefront',
              tone: 'purple',
              onPress: () => navigation.navigate('BusinessDetails'),
            },
            isInvoiceOpen(summary) && {
              label: 'Write off',
              icon: 'money-off',
              tone: 'warning',
              onPress: () => setOpenSheet('writeOff'),
            },
            summary.invoice.writeOffCents > 0 && {
              label: 'Remove the write-off',
              icon: 'undo',
              tone: 'warning',
              onPress: () => runAction(() => dispatch(removeWriteOff(invoiceId))),
            },
            {
              label: 'Void',
              detail: hasPayments ? 'Remove its payments first' : undefined,
              icon: 'block',
              tone: 'danger',
              onPress: () => runAction(confirmVoid),
            },
          ]}
        />
      )}
      {openSheet === 'writeOff' && <WriteOffSheet summary={summary} onClose={closeSheet} />}
    </>
  );
}
