import type { IconName } from '@/types/icons';
import type { NotificationKind } from '@/types/notifications';

export const NOTIFICATION_KINDS: NotificationKind[] = ['ticket', 'roster', 'leave', 'gap'];

export const NOTIFICATION_KIND_DETAILS: Record<
  NotificationKind,
  { label: string; description: string; icon: IconName }
> = {
  ticket: {
    label: 'Ticket reminders',
    description: '30 and 7 days before a ticket expires',
    icon: 'card-account-details-outline',
  },
  roster: {
    label: 'Roster changes',
    description: 'When your site changes your days',
    icon: 'calendar-sync-outline',
  },
  leave: { label: 'Leave', description: 'Requests and decisions', icon: 'beach' },
  gap: {
    label: 'Gaps and cover',
    description: 'When a shift needs cover',
    icon: 'account-alert-outline',
  },
};
