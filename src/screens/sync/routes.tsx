import { Stack } from '../../navigation/Stack';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens = (
  <Stack.Group>
    <Stack.Screen name="Sync" component={SyncScreen} />
  </Stack.Group>
);
