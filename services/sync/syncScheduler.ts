import { focusManager, onlineManager } from '@tanstack/react-query';

const FIRST_RETRY_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;

export interface SyncScheduler {
  /** Resolves after an attempt that started after the call, whether or not it succeeded. */
  requestSync(): Promise<void>;
  stop(): void;
}

/**
 * Runs runSync one call at a time: on request, on reconnect, on foreground, once a minute in the
 * foreground, and with exponential backoff after a failure. onSettled gets null after a success.
 */
export function startSyncScheduler(
  runSync: () => Promise<void>,
  onSettled: (error: unknown) => void,
): SyncScheduler {
  let lastAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextAttempt(): void {
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
    timeoutId =
      failureCount > 0
        ? setTimeout(requestSync, retryDelayMs)
        : setTimeout(requestForegroundSync, POLL_INTERVAL_MS);
  }

  async function attemptSync(): Promise<void> {
    isAttemptQueued = false;
    clearTimeout(timeoutId);
    if (isStopped || !onlineManager.isOnline()) return;
    let syncError: unknown = null;
    try {
      await runSync();
      failureCount = 0;
    } catch (error) {
      syncError = error;
      failureCount += 1;
    }
    if (isStopped) return;
    onSettled(syncError);
    scheduleNextAttempt();
  }

  function requestSync(): Promise<void> {
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      lastAttempt = lastAttempt.then(attemptSync);
    }
    return lastAttempt;
  }

  function requestForegroundSync(): void {
    if (focusManager.isFocused()) void requestSync();
  }

  const unsubscribeFromOnline = onlineManager.subscribe(requestSync);
  const unsubscribeFromFocus = focusManager.subscribe(requestForegroundSync);
  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(timeoutId);
      unsubscribeFromOnline();
      unsubscribeFromFocus();
    },
  };
}
