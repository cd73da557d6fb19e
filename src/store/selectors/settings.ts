import { getNextSequenceNumber } from '../../domain/profile/invoiceNumbering';
import { createAppSelector } from './createAppSelector';
import { selectProfile } from './profile';

export const selectNextInvoiceNumber = createAppSelector(
  [state => state.tables.invoices, state => selectProfile(state).minimumInvoiceNumber],
  (invoices, minimumNumber) => getNextSequenceNumber(invoices.byId.values(), minimumNumber),
);

export const selectChecklistTemplates = createAppSelector(
  [state => state.tables.checklistTemplates],
  templates => [...templates.byId.values()],
);
