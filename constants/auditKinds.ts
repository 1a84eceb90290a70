import type { IconName } from '@/types/icons';
import type { AuditKind } from '@/types/reports';

export const AUDIT_KIND_STYLES: Record<AuditKind, { label: string; icon: IconName }> = {
  publish: { label: 'Publishing', icon: 'lock-check-outline' },
  edit: { label: 'Roster edits', icon: 'pencil-outline' },
  attendance: { label: 'Attendance', icon: 'account-check-outline' },
  offer: { label: 'Cover', icon: 'account-switch-outline' },
  message: { label: 'Messages', icon: 'message-text-outline' },
  leave: { label: 'Leave', icon: 'beach' },
  crew: { label: 'Crew', icon: 'account-group-outline' },
  ticket: { label: 'Tickets', icon: 'card-account-details-outline' },
  import: { label: 'Imports', icon: 'swap-vertical' },
  site: { label: 'Site settings', icon: 'office-building-cog-outline' },
};

export const AUDIT_KINDS = Object.keys(AUDIT_KIND_STYLES) as AuditKind[];
