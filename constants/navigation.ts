import type { IconName } from '@/types/icons';

export type Side = 'planner' | 'roster';

export interface Destination {
  path: string;
  label: string;
  icon: IconName;
  /** Set for a destination in the phone's tab bar. The others are listed under More. */
  tabLabel?: string;
  description?: string;
  /** A screen that opens from this destination but is not under its path. */
  childPath?: string;
}

export const SIDE_HOME_PATHS: Record<Side, string> = {
  planner: '/planner/calendar',
  roster: '/roster/grid',
};

export const SIDE_OPTIONS: { value: Side; label: string }[] = [
  { value: 'planner', label: 'Planner' },
  { value: 'roster', label: 'Roster' },
];

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, including the swipe to the previous month.
  fullScreenGestureEnabled: false,
};

export const NOTIFICATIONS_PATH = '/notifications';

export const ACCOUNT_DESTINATIONS: Destination[] = [
  {
    path: NOTIFICATIONS_PATH,
    label: 'Notifications',
    icon: 'bell-outline',
    description: 'Roster, leave and gaps',
  },
  {
    path: '/settings',
    label: 'Settings',
    icon: 'cog-outline',
    description: 'Account, theme and your data',
  },
];

/** Replaces the roster's destinations, which all redirect to it, for a user with no site. */
export const CREATE_SITE_DESTINATION: Destination = {
  path: '/create-site',
  label: 'Your site',
  icon: 'office-building-marker-outline',
};

export const DESTINATIONS: Record<Side, Destination[]> = {
  planner: [
    {
      path: '/planner/calendar',
      label: 'Calendar',
      tabLabel: 'Calendar',
      icon: 'calendar-month-outline',
    },
    {
      path: '/planner/pay',
      label: 'Pay',
      tabLabel: 'Pay',
      icon: 'chart-bar',
      childPath: '/planner/simulate',
    },
    {
      path: '/planner/tickets',
      label: 'Tickets',
      tabLabel: 'Tickets',
      icon: 'card-account-details-outline',
    },
    {
      path: '/planner/wellness',
      label: 'Wellness',
      tabLabel: 'Wellness',
      icon: 'heart-pulse',
      childPath: '/planner/check-ins',
    },
    {
      path: '/planner/swing',
      label: 'My swing',
      icon: 'calendar-sync-outline',
      description: 'Change or correct your pattern',
    },
    {
      path: '/planner/share',
      label: 'Share',
      icon: 'share-variant-outline',
      description: 'Let people at home see your swing',
    },
    {
      path: '/planner/my-crew',
      label: 'My crew',
      icon: 'account-group-outline',
      description: 'Your site roster, shifts and leave',
      childPath: '/planner/join-site',
    },
    {
      path: '/planner/leave-planner',
      label: 'Leave planner',
      icon: 'beach',
      description: 'Get the most days at home',
    },
    {
      path: '/planner/home-together',
      label: 'Home together',
      icon: 'home-heart',
      description: 'Days you are both home',
    },
  ],
  roster: [
    { path: '/roster/grid', label: 'Roster grid', tabLabel: 'Grid', icon: 'grid' },
    {
      path: '/roster/attendance',
      label: 'Attendance',
      tabLabel: 'Today',
      icon: 'account-check-outline',
      childPath: '/roster/backfill',
    },
    {
      path: '/roster/crew',
      label: 'Sites and crews',
      tabLabel: 'Crew',
      icon: 'account-group-outline',
    },
    { path: '/roster/leave', label: 'Leave', tabLabel: 'Leave', icon: 'beach' },
    {
      path: '/roster/crew-tickets',
      label: 'Crew tickets',
      icon: 'card-account-details-outline',
      description: 'Who holds what, and until when',
    },
    {
      path: '/roster/fly-list',
      label: 'Fly list',
      icon: 'airplane',
      description: 'Who flies in and out',
    },
    {
      path: '/roster/absence-report',
      label: 'Absence report',
      icon: 'chart-box-outline',
      description: 'No-shows, sickness and cover',
    },
    {
      path: '/roster/versions',
      label: 'Versions',
      icon: 'history',
      description: 'Compare published rosters',
    },
    {
      path: '/roster/audit',
      label: 'Audit',
      icon: 'text-box-outline',
      description: 'Who changed what',
    },
    {
      path: '/roster/import-export',
      label: 'Import / export',
      icon: 'swap-vertical',
      description: 'Excel and CSV',
    },
    {
      path: '/roster/site-settings',
      label: 'Site settings',
      icon: 'office-building-cog-outline',
      description: 'Limits, messages and plan',
    },
  ],
};
