import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { checkInOrder } from '../../dev/testing/checkIn';
import { TestDevice } from '../../dev/testing/TestDevice';
import type { ReminderKind } from '../domain/reminders/reminder';

let device: TestDevice;
let orderId: string;

beforeEach(async () => {
  device = await TestDevice.create();
  orderId = device.addOrder();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function launchFromReminder(kind: ReminderKind) {
  device.services.push.tapReminder({ kind, orderId });
  render(<App services={device.services} />);
}

it.each([
  ['checkin', 'Save check-in'],
  ['appointment', 'I’m done'],
] as const)('opens the screen of the %s reminder that launched the app', async (kind, expectedText) => {
  launchFromReminder(kind);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['checkin', 'Already checked in'],
  ['deadline', 'Mark as returned'],
] as const)('opens a %s reminder of a completed signing on "%s"', async (kind, expectedText) => {
  checkInOrder(device, orderId);

  launchFromReminder(kind);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
