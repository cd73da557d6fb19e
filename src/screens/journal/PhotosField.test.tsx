import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../../App';
import { buildPhotoFile } from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { CameraDeniedError } from '../../services/files';

async function answerDeniedCamera(buttonName: string) {
  const phone = await TestDevice.create();
  phone.addOrder();
  phone.services.pickerResults.push(new CameraDeniedError(), buildPhotoFile());
  phone.account.close();
  render(<App services={phone.services} />);
  for (const name of ['Journal', 'New entry', 'Take a photo', buttonName]) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }
  return phone;
}

it('offers the library when the camera is denied', async () => {
  await answerDeniedCamera('Choose from library');

  expect(await screen.findByText('Deed.jpg')).toBeOnTheScreen();
});

it('offers the phone’s settings when the camera is denied', async () => {
  const phone = await answerDeniedCamera('Open phone settings');

  expect(phone.services.openedLinks).toEqual(['app-settings:']);
});
