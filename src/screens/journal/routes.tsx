import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { AmendEntryScreen } from './AmendEntryScreen';
import { DraftsScreen } from './DraftsScreen';
import { EntryDetailScreen } from './EntryDetailScreen';
import { JournalExportScreen } from './JournalExportScreen';
import { JournalScreen } from './JournalScreen';
import { NewEntryScreen } from './NewEntryScreen';
import { RequirementsScreen } from './RequirementsScreen';
import { VerificationScreen } from './VerificationScreen';

export type JournalRoutes = {
  Journal: { orderId?: string };
  JournalEntry: { entryId: string };
  JournalEntryForm: { orderId?: string };
  JournalAmendment: { entryId: string };
  JournalDrafts: { orderId: string };
  JournalRequirements: undefined;
  JournalVerification: undefined;
  JournalExport: undefined;
};

export const journalScreens = (
  <Stack.Group>
    <Stack.Screen name="Journal" component={JournalScreen} />
    <Stack.Screen name="JournalEntry" component={EntryDetailScreen} />
    <Stack.Screen name="JournalEntryForm" component={NewEntryScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="JournalAmendment" component={AmendEntryScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="JournalDrafts" component={DraftsScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="JournalRequirements" component={RequirementsScreen} />
    <Stack.Screen name="JournalVerification" component={VerificationScreen} />
    <Stack.Screen name="JournalExport" component={JournalExportScreen} />
  </Stack.Group>
);
