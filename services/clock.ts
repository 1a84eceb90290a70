import { AppState } from 'react-native';

const CLOCK_CHECK_INTERVAL_MS = 60_000;

export function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}
