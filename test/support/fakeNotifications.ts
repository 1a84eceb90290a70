/** Replaces expo-notifications with an in-memory phone. */
interface ScheduledNotification {
  content: { title: string; body: string; data: { path: string } };
  trigger: { date: Date; channelId: string };
}

type PermissionStatus = 'granted' | 'undetermined' | 'denied';
type TapResponse = ReturnType<typeof createTapResponse>;

function createInitialState() {
  return {
    permissionStatus: 'undetermined' as PermissionStatus,
    /** What the user chooses in the permission prompt. */
    promptAnswer: 'granted' as PermissionStatus,
    hasPushCredentials: true,
    channelIds: [] as string[],
    scheduled: [] as ScheduledNotification[],
    lastResponse: null as TapResponse | null,
  };
}

function createTapResponse(path: string) {
  return { notification: { request: { content: { data: { path } } } } };
}

export const notificationState = createInitialState();
const tapListeners = new Set<(response: TapResponse) => void>();

export function resetFakeNotifications() {
  Object.assign(notificationState, createInitialState());
}

/** Before the app renders, this is a tap that launches it. */
export function tapNotification(path: string) {
  const response = createTapResponse(path);
  notificationState.lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

async function getPermissionsAsync() {
  const status = notificationState.permissionStatus;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export const fakeNotificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (channelId: string) =>
    notificationState.channelIds.push(channelId),
  getPermissionsAsync,
  requestPermissionsAsync: () => {
    if (notificationState.permissionStatus === 'undetermined') {
      notificationState.permissionStatus = notificationState.promptAnswer;
    }
    return getPermissionsAsync();
  },
  getDevicePushTokenAsync: async () => {
    if (!notificationState.hasPushCredentials) throw new Error('No push credentials');
    return { data: 'device-token-1' };
  },
  scheduleNotificationAsync: async (notification: ScheduledNotification) =>
    notificationState.scheduled.push(notification),
  cancelAllScheduledNotificationsAsync: async () => {
    notificationState.scheduled = [];
  },
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse: () => {
    notificationState.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener: (response: TapResponse) => void) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
