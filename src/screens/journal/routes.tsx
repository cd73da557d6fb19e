import { Stack } from '../../navigation/Stack';

export type JournalRoutes = {
  Journal: { orderId?: string };
  JournalEntry: { entryId: string };
  JournalEntryForm: { orderId?: string };
  JournalDrafts: { orderId: string };
  JournalRequirements: undefined;
};

export const journalScreens = <Stack.Group>{null}</Stack.Group>;
