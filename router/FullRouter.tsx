import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';

const routeContext = require.context('../app');

/** Every route. It is memoized because ExpoRoot rebuilds its route tree on each render. */
export const FullRouter = memo(function FullRouter(): ReactNode {
  // ExpoRoot defaults to the URL at page load, which may have changed before sign-in.
  const location = Platform.OS === 'web' ? window.location.href : undefined;
  return <ExpoRoot context={routeContext} location={location} />;
});
