import { Stack } from '../../navigation/Stack';

export type ReportRoutes = {
  Reports: undefined;
};

export const reportScreens = <Stack.Group>{null}</Stack.Group>;
