import { Stack } from '../../navigation/Stack';

export type SettingsRoutes = {
  Settings: undefined;
  ExportAll: undefined;
};

export const settingsScreens = <Stack.Group>{null}</Stack.Group>;
