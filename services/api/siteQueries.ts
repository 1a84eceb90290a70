import type { Query } from '@tanstack/react-query';

import { isSiteQuery, queryClient } from '@/services/api/queryClient';
import { isEventCached } from '@/services/api/rosters';
import type { SiteEvent } from '@/types/sites';

type SiteQueryKey = [
  method: string,
  pathTemplate: string,
  options?: { params?: { path?: { siteId?: string } } },
];

// The large responses, with the only events that change them. Any event may change the others.
const EVENT_FILTERS: { pathPattern: RegExp; eventNames: SiteEvent['name'][] }[] = [
  { pathPattern: /^\/sites(\/\{siteId\}\/(members|tickets))?$/, eventNames: ['crew:update'] },
  {
    pathPattern: /^\/sites\/\{siteId\}\/absence/,
    eventNames: ['crew:update', 'leave:update', 'roster:published', 'roster:update'],
  },
  {
    pathPattern: /^\/sites\/\{siteId\}\/roster/,
    eventNames: ['crew:update', 'gap:opened', 'offer:update', 'roster:published', 'roster:update'],
  },
];

const queuedQueries = new Set<Query>();

function isAffectedByEvent(query: Query, eventName: SiteEvent['name']): boolean {
  const [, pathTemplate] = query.queryKey as SiteQueryKey;
  const filter = EVENT_FILTERS.find(({ pathPattern }) => pathPattern.test(pathTemplate));
  return filter?.eventNames.includes(eventName) ?? true;
}

/**
 * Invalidates query after its request in flight, whose response may predate the change. Cancelling
 * that request instead would leave the screen stale for as long as a burst of events lasts.
 */
async function queueInvalidation(query: Query): Promise<void> {
  if (queuedQueries.has(query)) return;
  queuedQueries.add(query);
  await Promise.allSettled([query.promise]);
  queuedQueries.delete(query);
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

async function applyEvent(query: Query, event: SiteEvent): Promise<void> {
  if (isAffectedByEvent(query, event.name) && !(await isEventCached(query, event))) {
    await queueInvalidation(query);
  }
}

/** Refreshes the site queries that event can change, or all of them without an event. */
export function refreshSiteQueries(event?: SiteEvent): void {
  for (const query of queryClient.getQueryCache().findAll({ predicate: isSiteQuery })) {
    void (event ? applyEvent(query, event) : queueInvalidation(query));
  }
}

/** Refetches a cached site list, whether or not it is on screen. */
export function reloadSiteList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['get', '/sites'], refetchType: 'all' });
}

/** Removes the cached responses of every site that is not in accessibleSiteIds. */
export function removeInaccessibleSiteQueries(accessibleSiteIds: string[]): void {
  queryClient.removeQueries({
    predicate: (query) => {
      const [, , options] = query.queryKey as SiteQueryKey;
      const siteId = options?.params?.path?.siteId;
      return isSiteQuery(query) && siteId !== undefined && !accessibleSiteIds.includes(siteId);
    },
  });
}
