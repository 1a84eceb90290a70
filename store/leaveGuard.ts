/**
 * Asks before a browser leaves a form with unsaved changes. expo-router answers Back by resetting
 * its state, which usePreventRemove cannot cancel. A phone registers no guard.
 */
import { confirmDiscard } from '@/store/useOverlayStore';

interface HistoryEntry {
  state: unknown;
  url: string;
}

let guardCount = 0;
let guardedPathname: string;
let guardedEntry: HistoryEntry;
let isDiscardConfirmed = false;

function getCurrentEntry(): HistoryEntry {
  return { state: window.history.state, url: window.location.href };
}

/** Guards the screen at pathname until the returned function is called. */
export function addLeaveGuard(pathname: string): () => void {
  guardCount += 1;
  guardedPathname = pathname;
  guardedEntry = getCurrentEntry();
  return () => {
    guardCount -= 1;
  };
}

/** Resolves to whether a navigation control may open another screen. */
export async function confirmLeave(): Promise<boolean> {
  return guardCount === 0 || confirmDiscard();
}

async function handlePopState(event: PopStateEvent): Promise<void> {
  if (guardCount === 0 || isDiscardConfirmed || window.location.pathname === guardedPathname) {
    isDiscardConfirmed = false;
    guardedEntry = getCurrentEntry();
    return;
  }
  // popstate is not cancellable, so hide it from the router and push the entry that was left.
  event.stopImmediatePropagation();
  window.history.pushState(guardedEntry.state, '', guardedEntry.url);
  isDiscardConfirmed = await confirmDiscard();
  if (isDiscardConfirmed) window.history.back();
}

function handleBeforeUnload(event: BeforeUnloadEvent): void {
  if (guardCount > 0) event.preventDefault();
}

/** Call before the router mounts, because listeners run in the order of their registration. */
export function subscribeToBrowserLeave(): () => void {
  window.addEventListener('popstate', handlePopState);
  window.addEventListener('beforeunload', handleBeforeUnload);
  return () => {
    window.removeEventListener('popstate', handlePopState);
    window.removeEventListener('beforeunload', handleBeforeUnload);
  };
}
