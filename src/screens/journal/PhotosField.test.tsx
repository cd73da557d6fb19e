import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../../App';
import { buildPhotoFile } from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { CameraDeniedError } from '../../services/files';

it('offers the library when the camera is denied', async () => {
  const phone = await TestDevice.create();
  phone.addOrder();
  phone.services.pickerResults.push(new CameraDeniedError(), buildPhotoFile());
  phone.account.close();
  render(<App services={phone.services} />);

  for (const name of ['Journal', 'New entry', 'Take a photo', 'Choose from library']) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }

  expect(await screen.findByText('Deed.jpg')).toBeOnTheScreen();
});
