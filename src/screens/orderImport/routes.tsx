import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import type { Confirmation } from '../../store/actions/orderImport';
import type { ExtractedFields } from '../../types/api';
import { ImportedOrderScreen } from './ImportedOrderScreen';
import { NewOrderScreen } from './NewOrderScreen';
import { PasteConfirmationScreen } from './PasteConfirmationScreen';
import { ReadConfirmationScreen } from './ReadConfirmationScreen';

export type OrderImportRoutes = {
  NewOrder: undefined;
  PasteConfirmation: undefined;
  ReadConfirmation: { confirmation: Confirmation };
  /** fields is null when the confirmation could not be read. orderId is the order that it updates. */
  ImportedOrder: { confirmation: Confirmation; fields: ExtractedFields | null; orderId?: string };
};

export const orderImportScreens = (
  <Stack.Group>
    <Stack.Screen name="NewOrder" component={NewOrderScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="PasteConfirmation" component={PasteConfirmationScreen} />
    <Stack.Screen name="ReadConfirmation" component={ReadConfirmationScreen} />
    <Stack.Screen name="ImportedOrder" component={ImportedOrderScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
