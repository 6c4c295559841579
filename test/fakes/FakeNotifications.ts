import type { NotificationContent, NotificationTarget } from '@/domain/notifications/notification';
import type { ScheduledNotification } from '@/domain/paddleSession';
import type { NotificationService } from '@/services/Services';

/** Like the OS, it delivers a scheduled notification by the clock, whether or not the app runs. */
export class FakeNotifications implements NotificationService {
  permissionRequestCount = 0;
  /** How late scheduled notifications arrive, as on Android without exact alarms. */
  deliveryDelayMs = 0;

  private isGranted = true;
  private delivered: NotificationContent[] = [];
  private pending: ScheduledNotification[] = [];
  private tapListeners = new Set<(target: NotificationTarget) => void>();
  private launchTarget: NotificationTarget | null = null;

  get isPermitted() {
    return this.isGranted;
  }

  /** What came due before the change is delivered, or lost, under the earlier setting. */
  set isPermitted(isPermitted: boolean) {
    this.deliverDue();
    this.isGranted = isPermitted;
  }

  listDelivered() {
    this.deliverDue();
    return [...this.delivered];
  }

  listPending() {
    this.deliverDue();
    return [...this.pending];
  }

  /** With no subscriber, it is the tap that launches the app. */
  tapNotification(target: NotificationTarget) {
    if (this.tapListeners.size === 0) this.launchTarget = target;
    this.tapListeners.forEach((listener) => listener(target));
  }

  async hasPermission() {
    return this.isPermitted;
  }

  async requestPermission() {
    this.permissionRequestCount++;
    return this.isPermitted;
  }

  async post(notification: NotificationContent) {
    this.deliverDue();
    if (this.isPermitted) this.delivered.push(notification);
  }

  async schedule(notification: ScheduledNotification) {
    if (notification.fireAt <= Date.now()) throw new Error(`fireAt of ${notification.id} is in the past`);
    this.pending = [...this.pending, notification].sort((first, second) => first.fireAt - second.fireAt);
  }

  async cancelScheduled() {
    this.deliverDue();
    this.pending = [];
  }

  async listPendingIds() {
    return this.listPending().map(({ id }) => id);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    this.tapListeners.add(listener);
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => void this.tapListeners.delete(listener);
  }

  private deliverDue() {
    const due = this.pending.filter(({ fireAt }) => fireAt + this.deliveryDelayMs <= Date.now());
    this.pending = this.pending.filter((notification) => !due.includes(notification));
    if (this.isPermitted) this.delivered.push(...due);
  }
}
