import type { ReactElement } from 'react';

import { Amount, Avatar, GroupedList, ListRow, Screen } from '../../components/ui';
import { groupBy } from '../../domain/collections';
import { PRIVATE_CLIENT_NAME } from '../../domain/companies/company';
import { type InvoiceSummary, sumBalances } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { formatCount } from '../../domain/text';

interface PrivateClientPickerProps {
  invoices: readonly InvoiceSummary[];
  onChoose(recipientName: string): void;
}

/** Asks which private client paid, so that a deposit and its receipt never cover two people. */
export function PrivateClientPicker({ invoices, onChoose }: PrivateClientPickerProps): ReactElement {
  const invoicesByRecipient = groupBy(invoices, ({ invoice }) => invoice.recipientName);
  return (
    <Screen title="Record payment" navigationButton="close" isScrollable={false}>
      <GroupedList
        groups={[{ key: 'clients', title: 'Which client?', items: [...invoicesByRecipient] }]}
        getKey={([recipientName]) => recipientName}
        renderItem={([recipientName, clientInvoices]) => (
          <ListRow
            title={recipientName || PRIVATE_CLIENT_NAME}
            subtitle={formatCount(clientInvoices.length, 'invoice')}
            leading={<Avatar name={recipientName || PRIVATE_CLIENT_NAME} />}
            trailing={<Amount>{formatMoney(sumBalances(clientInvoices))}</Amount>}
            onPress={() => onChoose(recipientName)}
          />
        )}
      />
    </Screen>
  );
}
