import Constants from 'expo-constants';

const DEFAULT_API_PORT = 8000;

const bundleHostname =
  Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? 'localhost';

/** Defaults to the host that served the bundle, so that a phone on the same network finds it. */
export const API_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${DEFAULT_API_PORT}`;
