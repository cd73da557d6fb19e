import { UserError } from '../../domain/UserError';
import { useServices } from '../../hooks/useServices';
import { useToast } from './ToastProvider';

interface ContactActions {
  callPhone(phoneNumber: string): void;
  textPhone(phoneNumber: string, body?: string): void;
  composeEmail(address: string): void;
  openDirections(address: string): void;
}

/** Hands off to the phone's own apps, and says so when the device has none for the job. */
export function useContactActions(): ContactActions {
  const { links } = useServices();
  const { showError } = useToast();
  const reportMissingApp = (appName: string) => () =>
    showError(new UserError(`This device couldn’t open its ${appName} app.`));
  return {
    callPhone: phoneNumber =>
      links.openUrl(`tel:${toDialString(phoneNumber)}`).catch(reportMissingApp('phone')),
    textPhone: (phoneNumber, body = '') =>
      links
        .composeTextMessage(toDialString(phoneNumber).replace(/,.*/, ''), body)
        .catch(reportMissingApp('messages')),
    composeEmail: address => links.openUrl(`mailto:${encodeURI(address)}`).catch(reportMissingApp('mail')),
    openDirections: address => links.openDirections(address).catch(reportMissingApp('maps')),
  };
}

/** Keeps the digits, and turns an extension into a pause. */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/(?:ext\.?|x)\s*(?=\d+\s*$)/i, ',').replace(/[^\d+,]/g, '');
}
