import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { AppDownloadScreen } from '@/components/navigation/AppDownloadScreen';
import { registerServiceWorker } from '@/services/serviceWorker';
import { subscribeToBrowserLeave } from '@/store/leaveGuard';
import { useAuthStore } from '@/store/useAuthStore';

const publicRouteContext = require.context('../app', true, /^\.\/(?!\(signed-in\)).+\.tsx$/);

/**
 * A browser downloads the signed-in routes only after sign-in, as one chunk. Expo's async routes
 * would put every library that two routes share in a common chunk, which each page loads.
 */
export function AppRouter(): ReactNode {
  const isSignedIn = useAuthStore((state) => state.session !== null);
  const [routerModule, setRouterModule] = useState<typeof import('@/router/FullRouter')>();
  const [hasDownloadFailed, setHasDownloadFailed] = useState(false);

  useEffect(() => subscribeToBrowserLeave(), []);
  useEffect(() => {
    if (!isSignedIn) return;
    import('@/router/FullRouter')
      .then(setRouterModule)
      .then(registerServiceWorker, () => setHasDownloadFailed(true));
  }, [isSignedIn]);

  if (routerModule) return <routerModule.FullRouter />;
  if (isSignedIn) return <AppDownloadScreen hasFailed={hasDownloadFailed} />;
  return <ExpoRoot context={publicRouteContext} />;
}
