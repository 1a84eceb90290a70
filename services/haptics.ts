import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the other functions run the vibrator, even if the user turned touch feedback off.
// Each AndroidHaptics value below exists on every API level.
const IS_ANDROID = Platform.OS === 'android';

export function playPressHaptic(): void {
  if (IS_ANDROID) void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  if (IS_ANDROID) void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  else void Haptics.selectionAsync();
}

export function playSuccessHaptic(): void {
  if (IS_ANDROID) void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press);
  else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
