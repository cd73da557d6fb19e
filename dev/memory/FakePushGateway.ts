import type { Reminder, ReminderTarget } from '../../src/domain/reminders/reminder';
import type { NotificationPermission, PushGateway, Unsubscribe } from '../../src/services/services';

/** A PushGateway that keeps reminders in memory. */
export class FakePushGateway implements PushGateway {
  readonly scheduled = new Map<string, Reminder>();
  permission: NotificationPermission = 'undetermined';
  private readonly tapListeners = new Set<(target: ReminderTarget) => void>();

  async register(): Promise<string> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return 'reminders';
  }

  async schedule(reminder: Reminder): Promise<void> {
    this.scheduled.set(reminder.id, reminder);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.scheduled.clear();
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  subscribeToTaps(listener: (target: ReminderTarget) => void): Unsubscribe {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }
}
