import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { App } from '../../../App';
import { createMemoryServices } from '../../../dev/memory/createMemoryServices';
import { MemoryServer } from '../../../dev/memory/MemoryServer';
import { TEST_TIME } from '../../../dev/testing/TestDevice';

it('returns from the code step to the typed email on Android back', async () => {
  render(<App services={createMemoryServices(new MemoryServer(() => TEST_TIME))} />);
  await userEvent.paste(await screen.findByLabelText('Email'), 'dana@example.com');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in with email' }));
  await screen.findByText('Check your email');
  const [, pressBack] = addBackListener.mock.lastCall!;

  act(() => {
    pressBack({ type: 'hardwareBackPress', timeStamp: 0 });
  });

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});
