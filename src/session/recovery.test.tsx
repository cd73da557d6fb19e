import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { MEMORY_SESSION } from '../../dev/memory/MemoryServer';
import { buildPhotoFile } from '../../dev/testing/journalActions';
import { TestDevice } from '../../dev/testing/TestDevice';
import { createId } from '../domain/ids';
import { invoiceOrder } from '../store/actions/invoices';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
  phone.services.network.state = 'offline';
});
afterEach(() => jest.restoreAllMocks());

const getStore = (name: string) =>
  phone.services.recordStorage.stores.get(`${MEMORY_SESSION.ownerId}.${name}`)!;

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

function launchApp() {
  phone.account.close();
  render(<App services={phone.services} />);
}

describe('when a screen throws', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    phone.dispatch(invoiceOrder(phone.addCompletedOrder()));
    phone.services.HtmlPreview = () => {
      throw new Error('The WebView is unavailable');
    };
    launchApp();
    await pressButton(/not sent/i);
    await pressButton(/Lone Oak Title/);
  });

  it('shows the recovery screen', async () => {
    expect(await screen.findByText('This screen hit a problem')).toBeOnTheScreen();
  });

  it('keeps the outbox', async () => {
    await screen.findByText('This screen hit a problem');
    screen.unmount();

    phone.services.network.state = 'online';
    await phone.restart();
    await phone.sync();

    expect(phone.server.listRows('invoices')).toMatchObject([{ number: 'INV-0001' }]);
  });
});

it.each([
  ['records', 'orders'],
  ['journal', 'journalEntries'],
  ['outbox', 'entry'],
])('shows the storage failure screen when the %s store has an unreadable value', async (name, keyPrefix) => {
  getStore(name).set(`${keyPrefix}:${createId()}`, '{');

  launchApp();

  expect(await screen.findByText('Can’t open your records')).toBeOnTheScreen();
});

it('opens the account when a retry can read the storage', async () => {
  jest
    .spyOn(phone.services.recordStorage, 'openStore')
    .mockRejectedValueOnce(new Error('The keychain is locked'));
  launchApp();

  await pressButton('Try again');

  expect(await screen.findByText('No signings yet')).toBeOnTheScreen();
});

it.each(['signedOut', 'accountDeleted'] as const)(
  'finishes an interrupted %s wipe at launch',
  async reason => {
    getStore('journal').set(`journalEntries:${createId()}`, '{}');
    phone.services.recordStorage.beforeWrite = key => {
      if (key.startsWith('journalEntries:')) {
        throw new Error('The process was killed');
      }
    };
    await expect(phone.account.endSession(reason)).rejects.toThrow('killed');
    phone.services.recordStorage.beforeWrite = () => {};

    launchApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(getStore('journal').size).toBe(0);
  },
);

it('removes at launch a stored file whose row was never committed', async () => {
  const path = `${MEMORY_SESSION.ownerId}/${createId()}.jpg`;
  await phone.services.files.importFile(buildPhotoFile(), path);

  launchApp();

  await screen.findByText('No signings yet');
  expect(await phone.services.files.hasFile(path)).toBe(false);
});

it('removes at launch the temporary files of the previous run', async () => {
  const clearTemporaryFiles = jest.spyOn(phone.services.files, 'clearTemporaryFiles');

  launchApp();

  await screen.findByText('No signings yet');
  expect(clearTemporaryFiles).toHaveBeenCalledTimes(1);
});
