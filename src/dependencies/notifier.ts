import type { LocalDateTime } from '@/domain/dates';
import type { PermissionState } from './permission';

export interface LocalNotification {
  /** Scheduling an `id` again replaces the earlier notification. */
  id: string;
  channel: 'summary' | 'appointments';
  triggerAt: LocalDateTime;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Does nothing without permission. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Includes those whose time has passed but which the system has yet to deliver. */
  listScheduledIds(): Promise<string[]>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (route: string) => void): () => void;
}
