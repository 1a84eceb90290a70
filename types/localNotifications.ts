/** unsupported is for a browser, which cannot schedule a notification. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that tapping the notification opens. */
  path: string;
  time: Date;
}
