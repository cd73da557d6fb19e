import { Stack } from '../../navigation/Stack';

export type OrderImportRoutes = {
  NewOrder: undefined;
};

export const orderImportScreens = <Stack.Group>{null}</Stack.Group>;
