// The tiles that Today and the Menu share.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionTile } from '../../components/ui';

export function JournalTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionTile
      label="Journal"
      icon="menu-book"
      tone="purple"
      onPress={() => navigation.navigate('Journal', {})}
    />
  );
}

export function InvoicesTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionTile
      label="Invoices"
      icon="receipt-long"
      tone="info"
      onPress={() => navigation.navigate('Invoices', {})}
    />
  );
}
