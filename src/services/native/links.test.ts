import { Linking, Platform } from 'react-native';

import { links } from './links';

it.each([
  ['ios', 'https://maps.apple.com/?daddr=12%20Oak%20%26%20Elm%20%234&dirflg=d'],
  ['android', 'geo:0,0?q=12%20Oak%20%26%20Elm%20%234'],
])('passes the whole address to the maps app on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections('12 Oak & Elm #4');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ['ios', 'sms:5550100&body=On%20my%20way'],
  ['android', 'sms:5550100?body=On%20my%20way'],
])('prefills a text message on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.composeTextMessage('5550100', 'On my way');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
