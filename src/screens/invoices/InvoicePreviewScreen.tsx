import type { ReactElement } from 'react';

import { Box, Screen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types/navigation';
import { ShareInvoiceButton } from './ShareInvoiceButton';
import { useInvoiceHtml } from './useInvoiceHtml';

export function InvoicePreviewScreen({ route: { params } }: ScreenProps<'InvoicePreview'>): ReactElement {
  const { HtmlPreview } = useServices();
  const html = useInvoiceHtml(params.invoiceId);
  return (
    <Screen
      title="Preview"
      isScrollable={false}
      actions={<ShareInvoiceButton invoiceId={params.invoiceId} />}
    >
      <Box flex={1} bg="paper" borderTopWidth={1} borderColor="border">
        <HtmlPreview html={html} title="Invoice" />
      </Box>
    </Screen>
  );
}
