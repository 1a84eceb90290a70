import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeBilling } from '@/dev/fakeBilling';
import { type AppDependencies, AppDependenciesContext } from '@/hooks/useAppDependencies';
import { useAuthStore } from '@/store/useAuthStore';
import { createSession, TODAY } from '@/test/support/factories';
import type { Session } from '@/types/auth';

interface RenderOptions {
  session?: Session | null;
  dependencies?: AppDependencies;
  now?: Date;
}

/** Renders the real routes at url, signed in, under fake timers set to 08:00 on TODAY. */
export async function renderApp(url: string, options: RenderOptions = {}) {
  const {
    session = createSession(),
    dependencies = { billing: createFakeBilling() },
    now = new Date(`${TODAY}T08:00`),
  } = options;
  jest.useFakeTimers({ now });
  useAuthStore.setState({ session });
  const app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppDependenciesContext value={dependencies}>{children}</AppDependenciesContext>
    ),
  });
  await advanceTime(0);
  return app;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
