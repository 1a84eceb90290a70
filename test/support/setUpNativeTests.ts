import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';
import { secureStorage } from '@/services/storage/secureStorage';
import { useAuthStore } from '@/store/useAuthStore';
import { useDeviceStore } from '@/store/useDeviceStore';
import { useNotificationPermissionStore } from '@/store/useNotificationPermissionStore';
import { useOverlayStore } from '@/store/useOverlayStore';
import { resetApiMock } from '@/test/support/apiMock';
import { modalViolations } from '@/test/support/fakeModal';
import { resetFakeNotifications } from '@/test/support/fakeNotifications';
import { seedPlannerRecords } from '@/test/support/plannerRecords';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@/test/support/fakeModal'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Jest loads the CommonJS build, in which the worklets plugin misses the gesture callbacks.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');
// An automock would load Expo a second time, which replaces the mocked global fetch.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('socket.io-client', () => jest.requireActual('@/test/support/socketMock'));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/test/support/fakeNotifications').fakeNotificationsModule,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});
// Jest has no layout, so FlashList gets a phone-sized viewport and fixed-height rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(async () => {
  resetApiMock();
  resetFakeNotifications();
  useNotificationPermissionStore.setState(useNotificationPermissionStore.getInitialState());
  onlineManager.setOnline(true);
  queryClient.clear();
  useAuthStore.setState(useAuthStore.getInitialState());
  useDeviceStore.setState(useDeviceStore.getInitialState());
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await AsyncStorage.clear();
  await secureStorage.removeItem('flyday.revokedTokens');
  await seedPlannerRecords([]);
});

afterEach(() => expect(modalViolations.splice(0)).toEqual([]));
