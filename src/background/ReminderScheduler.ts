import isEqual from 'fast-deep-equal';

import { listReminders } from '../domain/reminders/orderReminders';
import type { Reminder } from '../domain/reminders/reminder';
import type { Account } from '../session/Account';
import { selectProfile } from '../store/selectors/profile';

/** iOS keeps 64 pending notifications, and some Android devices fire only about 26. */
const MAX_SCHEDULED_COUNT = 24;

/** Makes the phone's notifications match the orders and the profile's toggles. */
export class ReminderScheduler {
  /** The reminders that are scheduled or may be on display. It starts empty, so a launch schedules all again. */
  private readonly knownReminders = new Map<string, Reminder>();
  private hasAskedPermission = false;

  constructor(
    private readonly account: Account,
    private readonly signal: AbortSignal,
  ) {}

  async reconcileReminders(): Promise<void> {
    const { push, clock } = this.account.services;
    const isPermitted = await this.requestPermission();
    const scheduledIds = await push.listScheduledIds();
    const state = this.account.store.getState();
    const reminders = listReminders(state.tables.orders.byId.values(), selectProfile(state));
    const now = clock.now();
    const pastReminders = reminders.filter(reminder => reminder.fireAt <= now);
    const upcomingReminders = reminders
      .filter(reminder => reminder.fireAt > now)
      .slice(0, MAX_SCHEDULED_COUNT);

    const surplusIds = scheduledIds.filter(
      id => !upcomingReminders.some(reminder => reminder.id === id) && !this.isDeliveryLate(id, now),
    );
    for (const id of new Set([...surplusIds, ...this.listOutdatedIds(reminders)])) {
      await push.cancel(id);
      this.knownReminders.delete(id);
    }

    pastReminders.forEach(reminder => this.knownReminders.set(reminder.id, reminder));
    for (const reminder of upcomingReminders) {
      const isCurrent =
        scheduledIds.includes(reminder.id) && isEqual(this.knownReminders.get(reminder.id), reminder);
      if (isPermitted && !isCurrent && !this.signal.aborted) {
        await push.schedule(reminder);
        this.knownReminders.set(reminder.id, reminder);
      }
    }
  }

  /** Asks once the account has an order, and at most once for each launch. Resolves to whether it is granted. */
  private async requestPermission(): Promise<boolean> {
    const { push } = this.account.services;
    if (!this.hasAskedPermission && this.account.store.getState().tables.orders.byId.size > 0) {
      await push.register();
      this.hasAskedPermission = true;
    }
    return (await push.getPermission()) === 'granted';
  }

  /** Returns the known reminders that were removed or moved, such as a displayed prompt for a saved check-in. */
  private listOutdatedIds(reminders: Reminder[]): string[] {
    const fireTimesById = new Map(reminders.map(reminder => [reminder.id, reminder.fireAt]));
    return [...this.knownReminders.values()]
      .filter(({ id, fireAt }) => fireTimesById.get(id) !== fireAt)
      .map(({ id }) => id);
  }

  /** An inexact Android alarm can still be waiting after its time. */
  private isDeliveryLate(id: string, now: number): boolean {
    return (this.knownReminders.get(id)?.fireAt ?? Infinity) <= now;
  }
}
