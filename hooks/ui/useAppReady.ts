import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { Lexend_800ExtraBold } from '@expo-google-fonts/lexend/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useSyncExternalStore } from 'react';

import { useDeviceStore } from '@/store/useDeviceStore';

const FONTS = {
  Lexend_400Regular,
  Lexend_600SemiBold,
  Lexend_700Bold,
  Lexend_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Returns whether the fonts and the device's settings have finished loading. */
export function useAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { onFinishHydration, hasHydrated } = useDeviceStore.persist;
  const areSettingsLoaded = useSyncExternalStore(onFinishHydration, hasHydrated);
  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}
