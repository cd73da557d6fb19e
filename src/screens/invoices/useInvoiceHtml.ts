import { useMemo } from 'react';

import { renderInvoiceHtml } from '../../documents/invoiceHtml';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { selectInvoiceSummary } from '../../store/selectors/invoices';
import { selectProfile } from '../../store/selectors/profile';

/** Returns the HTML that the invoice's PDF is printed from, or an empty string when the invoice is gone. */
export function useInvoiceHtml(invoiceId: string): string {
  const summary = useAppSelector(state => selectInvoiceSummary(state, invoiceId));
  const company = useRow('companies', summary?.invoice.companyId);
  const profile = useAppSelector(selectProfile);
  return useMemo(
    () => (summary ? renderInvoiceHtml(summary, company, profile) : ''),
    [summary, company, profile],
  );
}
