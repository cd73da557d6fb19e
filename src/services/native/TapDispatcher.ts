import { z } from 'zod';

import type { ReminderTarget } from '../../domain/reminders/reminder';
import type { Unsubscribe } from '../services';

const notificationDataSchema = z.object({
  kind: z.enum(['appointment', 'deadline', 'checkin']),
  orderId: z.string(),
  fireAt: z.string(),
});

export type NotificationData = z.infer<typeof notificationDataSchema>;

/** Delivers each tap on a reminder once. A tap that precedes the first listener waits for it. */
export class TapDispatcher {
  private readonly listeners = new Set<(target: ReminderTarget) => void>();
  private readonly reportedTapKeys = new Set<string>();
  private pendingTarget: ReminderTarget | null = null;

  /** Ignores a repeat: the tap that launches the app can arrive as an event and as the initial notification. */
  reportTap(notificationData: unknown): void {
    const { data } = notificationDataSchema.safeParse(notificationData);
    const tapKey = JSON.stringify(data);
    if (data && !this.reportedTapKeys.has(tapKey)) {
      this.reportedTapKeys.add(tapKey);
      this.pendingTarget = { kind: data.kind, orderId: data.orderId };
      this.deliverPendingTarget();
    }
  }

  subscribe(listener: (target: ReminderTarget) => void): Unsubscribe {
    this.listeners.add(listener);
    this.deliverPendingTarget();
    return () => this.listeners.delete(listener);
  }

  private deliverPendingTarget(): void {
    const target = this.pendingTarget;
    if (target && this.listeners.size > 0) {
      this.pendingTarget = null;
      this.listeners.forEach(listener => listener(target));
    }
  }
}
