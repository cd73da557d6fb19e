import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../../App';
import { TestDevice } from '../../../dev/testing/TestDevice';
import type { NotificationPermission } from '../../services/services';

const DENIED_TEXT = 'Notifications are off on this phone';
const UNDETERMINED_TEXT = 'Get reminders on this phone';

async function openSettings(permission: NotificationPermission) {
  const { services } = await TestDevice.create();
  services.push.permission = permission;
  render(<App services={services} />);
  await userEvent.press(await screen.findByRole('tab', { name: 'Menu' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  return services;
}

it('asks for a permission that is undetermined', async () => {
  const services = await openSettings('undetermined');

  await userEvent.press(await screen.findByText(UNDETERMINED_TEXT));

  await waitFor(() => expect(screen.queryByText(UNDETERMINED_TEXT)).not.toBeOnTheScreen());
  expect(services.push.permission).toBe('granted');
});

it('opens the phone’s settings when permission is denied', async () => {
  const services = await openSettings('denied');

  await userEvent.press(await screen.findByText(DENIED_TEXT));

  expect(services.openedLinks).toEqual(['app-settings:']);
});

it('removes the help when the user returns with permission granted', async () => {
  const { mock } = jest.mocked(AppState.addEventListener).mockClear();
  const services = await openSettings('denied');
  await screen.findByText(DENIED_TEXT);

  services.push.permission = 'granted';
  await act(async () => mock.calls.forEach(([_event, listener]) => listener('active')));

  await waitFor(() => expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen());
});
