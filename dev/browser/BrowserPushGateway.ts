import type { Reminder } from '../../src/domain/reminders/reminder';
import { FakePushGateway } from '../memory/FakePushGateway';
import { isPermissionDenied } from './permissions';

const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 20_000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 50%; translate: -50%; width: min(94vw, 400px);
  padding: 12px 16px; border: 0; border-radius: 16px; background: #2b2f36; color: white; font: 14px/20px system-ui;
  text-align: left; white-space: pre-line; cursor: pointer;`;

/** Logs each reminder, and fires it as a banner over the preview while the page is open. */
export class BrowserPushGateway extends FakePushGateway {
  constructor() {
    super();
    if (isPermissionDenied('notifications')) {
      this.permission = 'denied';
    }
    setInterval(
      () => this.fireDueReminders(Date.now()).forEach(reminder => this.showBanner(reminder)),
      POLL_INTERVAL_MS,
    );
  }

  override schedule(reminder: Reminder): Promise<void> {
    console.info(`Reminder scheduled for ${new Date(reminder.fireAt).toLocaleString()}: ${reminder.title}`);
    return super.schedule(reminder);
  }

  private showBanner(reminder: Reminder): void {
    console.info(`Reminder fired: ${reminder.title}`);
    const banner = document.createElement('button');
    banner.ariaLabel = `Notification: ${reminder.title}`;
    banner.textContent = `${reminder.title}\n${reminder.body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.addEventListener('click', () => {
      banner.remove();
      this.tapReminder(reminder);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
