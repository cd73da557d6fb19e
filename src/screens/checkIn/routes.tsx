import { Stack } from '../../navigation/Stack';

export type CheckInRoutes = {
  Appointment: { orderId: string };
  CheckIn: { orderId: string };
};

export const checkInScreens = <Stack.Group>{null}</Stack.Group>;
