import { useEffect } from 'react';
import { useNavigation } from 'expo-router';

/** Calls onBlur when the screen loses focus, which the browser's Back can cause under a modal. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onBlur), [navigation, onBlur]);
}
