import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { getBlob } from '../../dev/memory/blobFileService';
import { buildPhotoFile } from '../../dev/testing/journalActions';
import { TestDevice } from '../../dev/testing/TestDevice';
import type { PickedFile } from '../services/files';

let phone: TestDevice;
let photo: PickedFile;
beforeEach(async () => {
  phone = await TestDevice.create();
  photo = buildPhotoFile();
  phone.addOrder();
  phone.services.pickerResults.push(photo);
  phone.account.close();
});

async function launchAndPressButtons(names: string[]) {
  render(<App services={phone.services} />);
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }
}

const waitForRemoval = () => waitFor(() => expect(() => getBlob(photo)).toThrow('No file'));

it.each([
  ['it is removed from a journal entry', ['Journal', 'New entry', 'Take a photo', 'Remove Deed.jpg']],
  ['its journal entry is discarded', ['Journal', 'New entry', 'Take a photo', 'Close', 'Discard']],
  ['its expense is discarded', ['Expense', 'Take photo', 'Close', 'Discard']],
  [
    'its imported order is discarded',
    ['Add an order', 'Take a photo', 'Confirm Signers', 'Close', 'Discard'],
  ],
])('removes a picked photo when %s', async (_description, buttonNames) => {
  await launchAndPressButtons(buttonNames);

  await waitForRemoval();
});

it('removes a picked confirmation when the user leaves a failed import', async () => {
  phone.services.network.state = 'offline';

  await launchAndPressButtons(['Add an order', 'Take a photo', 'Back']);

  await waitForRemoval();
});

it('keeps a picked confirmation that is passed on to the order form', async () => {
  await launchAndPressButtons(['Add an order', 'Take a photo', 'View the confirmation']);

  expect(await getBlob(photo).text()).toBe('photo');
});
