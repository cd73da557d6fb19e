import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import type { DocumentType } from '../../types/api';
import { ChecklistTemplateScreen } from './ChecklistTemplateScreen';
import { ChecklistTemplatesScreen } from './ChecklistTemplatesScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportAllScreen } from './ExportAllScreen';
import { MileageRateFormScreen } from './MileageRateFormScreen';
import { MileageRatesScreen } from './MileageRatesScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileForm: undefined;
  MileageRates: undefined;
  MileageRateForm: undefined;
  ChecklistTemplates: undefined;
  ChecklistTemplate: { docType: DocumentType };
  ExportAll: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="MileageRates" component={MileageRatesScreen} />
    <Stack.Screen name="MileageRateForm" component={MileageRateFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="ChecklistTemplates" component={ChecklistTemplatesScreen} />
    <Stack.Screen name="ChecklistTemplate" component={ChecklistTemplateScreen} />
    <Stack.Screen name="ExportAll" component={ExportAllScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
