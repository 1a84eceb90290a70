import type { paths } from '@/types/api';

export type RosterExportQuery = NonNullable<
  paths['/sites/{siteId}/export/roster']['get']['parameters']['query']
>;
export type ExportFormat = NonNullable<RosterExportQuery['format']>;
