import { Linking, Platform } from 'react-native';

import type { Services } from '../services';

export const links: Services['links'] = {
  openUrl: url => Linking.openURL(url),
  openDirections(address) {
    const destination = encodeURIComponent(address);
    // A geo: link lets an Android user choose among the installed maps apps.
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
        : `geo:0,0?q=${destination}`,
    );
  },
  composeTextMessage(phoneNumber, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
  },
  openAppSettings: () => Linking.openSettings(),
};
