import type { Schemas } from '@/types/schemas';

export type Site = Schemas['SiteResponse'];
export type SiteList = Schemas['SiteListResponse'];
export type SiteEvent = Schemas['SiteEvent'];
