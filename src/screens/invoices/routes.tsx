import type { InvoiceFilter } from '../../domain/invoices/invoiceFilter';
import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';
import { InvoicePreviewScreen } from './InvoicePreviewScreen';
import { InvoicesScreen } from './InvoicesScreen';

export type InvoiceRoutes = {
  Invoices: { filter?: InvoiceFilter };
  InvoiceDetail: { invoiceId: string };
  InvoicePreview: { invoiceId: string };
  InvoiceEditor: { invoiceId?: string; companyId?: string };
  BusinessDetails: undefined;
};

export const invoiceScreens = (
  <Stack.Group>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen name="InvoicePreview" component={InvoicePreviewScreen} />
    <Stack.Screen name="InvoiceEditor" component={InvoiceEditorScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
