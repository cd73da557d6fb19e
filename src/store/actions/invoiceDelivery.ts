import { renderInvoiceHtml } from '../../documents/invoiceHtml';
import { updateRow } from '../../domain/changes';
import { isPrivateClient } from '../../domain/companies/company';
import { deriveId } from '../../domain/ids';
import { UserError } from '../../domain/UserError';
import { NetworkError } from '../../services/api';
import type { LocalFile } from '../../services/files';
import { selectProfile } from '../selectors/profile';
import { selectRowSyncStatus } from '../selectors/sync';
import type { AppThunk } from '../store';
import { requireInvoice } from './invoices';
import { requireRow } from './requireRow';

/** Stores where to email an invoice: on the invoice for a private client, and otherwise on its company. */
export function setRecipientEmail(invoiceId: string, email: string): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const { invoice } = requireInvoice(getState(), invoiceId);
    const company = requireRow(getState().tables.companies.byId.get(invoice.companyId), 'company');
    replica.commit(`Set the billing email for ${company.name}`, [
      isPrivateClient(company)
        ? updateRow('invoices', invoice, { recipientEmail: email })
        : updateRow('companies', company, { billingEmail: email }),
    ]);
  };
}

/** Syncs so that the invoice has its number, prints it and has the server email it. A failure changes nothing. */
export function sendInvoice(invoiceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, syncEngine }) => {
    // The id derives from the last send that the user saw, so a retry after a lost reply repeats it.
    const sendId = deriveId(invoiceId, `send:${requireInvoice(getState(), invoiceId).invoice.emailedAt}`);
    if (!(await syncEngine.synchronize())) {
      throw new NetworkError();
    }
    if (selectRowSyncStatus(getState(), invoiceId) !== 'synced') {
      throw new UserError('A change to this invoice wasn’t accepted. Open Sync in the menu to fix it.');
    }
    await api.sendInvoice(invoiceId, sendId, await dispatch(printInvoice(invoiceId)));
    await syncEngine.synchronize();
  };
}

export function shareInvoice(invoiceId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) =>
    services.sharing.shareFile(await dispatch(printInvoice(invoiceId)));
}

function printInvoice(invoiceId: string): AppThunk<Promise<LocalFile>> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    const summary = requireInvoice(state, invoiceId);
    const html = renderInvoiceHtml(
      summary,
      state.tables.companies.byId.get(summary.invoice.companyId),
      selectProfile(state),
    );
    return services.printer.printToPdf(html, `${summary.invoice.number ?? 'Invoice'}.pdf`);
  };
}
