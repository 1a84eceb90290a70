import { act } from '@testing-library/react-native';

import type { SiteEvent } from '@/types/sites';

/** Replaces socket.io-client. A socket stays disconnected until a test calls acceptSocket. */
class FakeSocket {
  active = true;
  connected = false;
  listeners = new Map<string, () => void>();
  catchAllListener?: (eventName: string, event: SiteEvent) => void;

  constructor(readonly options: object) {}

  on(eventName: string, listener: () => void) {
    this.listeners.set(eventName, listener);
  }

  off(eventName: string) {
    this.listeners.delete(eventName);
  }

  onAny(listener: (eventName: string, event: SiteEvent) => void) {
    this.catchAllListener = listener;
  }

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
    this.connected = false;
  }
}

let latestSocket: FakeSocket;

export function io(_url: string, options: object) {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getLatestSocket() {
  return latestSocket;
}

export async function acceptSocket() {
  latestSocket.connected = true;
  await act(async () => latestSocket.listeners.get('connect')?.());
}

export async function dropSocket({ isClosedByServer = false } = {}) {
  latestSocket.connected = false;
  latestSocket.active = !isClosedByServer;
  await act(async () => latestSocket.listeners.get('disconnect')?.());
}

export async function emitSiteEvent(name: SiteEvent['name'], fields: Partial<SiteEvent> = {}) {
  const event = {
    name,
    siteId: 'site-1',
    date: null,
    quarterStart: null,
    revision: null,
    ...fields,
  };
  await act(async () => latestSocket.catchAllListener?.(name, event));
}
