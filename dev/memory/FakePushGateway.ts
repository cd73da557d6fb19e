import type { Reminder, ReminderTarget } from '../../src/domain/reminders/reminder';
import type { NotificationPermission, PushGateway, Unsubscribe } from '../../src/services/services';

/** A PushGateway that keeps reminders in memory. */
export class FakePushGateway implements PushGateway {
  readonly scheduled = new Map<string, Reminder>();
  readonly displayed = new Map<string, Reminder>();
  permission: NotificationPermission = 'undetermined';
  private readonly tapListeners = new Set<(target: ReminderTarget) => void>();
  /** A tap before the app listens, as when it launches the app. */
  private launchTap: ReminderTarget | null = null;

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
    this.displayed.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.scheduled.clear();
    this.displayed.clear();
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  subscribeToTaps(listener: (target: ReminderTarget) => void): Unsubscribe {
    this.tapListeners.add(listener);
    if (this.launchTap) {
      this.tapReminder(this.launchTap);
    }
    return () => this.tapListeners.delete(listener);
  }

  /** Displays the scheduled reminders whose time has come, and returns them. */
  fireDueReminders(now: number): Reminder[] {
    const dueReminders = [...this.scheduled.values()].filter(reminder => reminder.fireAt <= now);
    for (const reminder of dueReminders) {
      this.scheduled.delete(reminder.id);
      this.displayed.set(reminder.id, reminder);
    }
    return dueReminders;
  }

  tapReminder(target: ReminderTarget): void {
    this.launchTap = this.tapListeners.size === 0 ? target : null;
    this.tapListeners.forEach(listener => listener(target));
  }
}
