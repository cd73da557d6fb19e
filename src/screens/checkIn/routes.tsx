import type { SavedCheckIn } from '../../domain/checkIn/savedCheckIn';
import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { AppointmentScreen } from './AppointmentScreen';
import { CheckInResultScreen } from './CheckInResultScreen';
import { CheckInScreen } from './CheckInScreen';

export type CheckInRoutes = {
  Appointment: { orderId: string };
  CheckIn: { orderId: string };
  CheckInResult: SavedCheckIn;
};

export const checkInScreens = (
  <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
    <Stack.Screen name="Appointment" component={AppointmentScreen} />
    <Stack.Screen name="CheckIn" component={CheckInScreen} />
    <Stack.Screen name="CheckInResult" component={CheckInResultScreen} />
  </Stack.Group>
);
