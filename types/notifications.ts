import type { Schemas } from '@/types/schemas';

export type UserNotification = Schemas['NotificationResponse'];
export type NotificationKind = UserNotification['kind'];
export type NotificationList = Schemas['NotificationListResponse'];
export type NotificationReadRequest = Schemas['NotificationReadRequest'];
