import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTICS = {
  selection: { iosFunction: Haptics.selectionAsync, androidType: 'clock-tick' },
  success: { iosFunction: Haptics.notificationAsync, androidType: 'long-press' },
};

export function clearHaptics() {
  jest.mocked(Haptics.performAndroidHapticsAsync).mockClear();
  Object.values(HAPTICS).forEach(({ iosFunction }) => jest.mocked(iosFunction).mockClear());
}

export function countHaptics(kind: keyof typeof HAPTICS) {
  const { iosFunction, androidType } = HAPTICS[kind];
  if (Platform.OS === 'ios') return jest.mocked(iosFunction).mock.calls.length;
  const { calls } = jest.mocked(Haptics.performAndroidHapticsAsync).mock;
  return calls.filter(([type]) => type === androidType).length;
}
