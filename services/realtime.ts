import { io } from 'socket.io-client';

import { API_URL } from '@/config/serverUrl';
import type { SiteEvent } from '@/types/sites';

const POLL_INTERVAL_MS = 15_000;
// A socket stays connected while the server's Redis is down, but misses other processes' events.
const CONNECTED_POLL_INTERVAL_MS = 120_000;

interface SiteSubscription {
  token: string;
  siteId: string;
  onEvent: (event: SiteEvent) => void;
  onConnectionChange: (isConnected: boolean) => void;
  /** Called every POLL_INTERVAL_MS while the socket is disconnected, and less often otherwise. */
  onPoll: () => void;
}

/** Opens a socket to the site's room. Returns a function that closes it. */
export function subscribeToSite({
  token,
  siteId,
  onEvent,
  onConnectionChange,
  onPoll,
}: SiteSubscription): () => void {
  // Long polling would need sticky sessions when several server processes run.
  const socket = io(API_URL, {
    auth: { token, siteId },
    transports: ['websocket'],
    forceNew: true,
  });
  socket.onAny((_eventName, event: SiteEvent) => onEvent(event));
  socket.on('connect', () => onConnectionChange(true));
  socket.on('disconnect', () => {
    onConnectionChange(false);
    reconnectIfClosed();
  });

  // Socket.IO reconnects by itself, except after the server closes or refuses the socket.
  function reconnectIfClosed(): void {
    if (!socket.active) socket.connect();
  }

  const pollIntervalId = setInterval(() => {
    if (socket.connected) return;
    onPoll();
    reconnectIfClosed();
  }, POLL_INTERVAL_MS);
  const connectedPollIntervalId = setInterval(() => {
    if (socket.connected) onPoll();
  }, CONNECTED_POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollIntervalId);
    clearInterval(connectedPollIntervalId);
    socket.off('disconnect');
    socket.disconnect();
  };
}
