import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { useToday } from '@/hooks/useToday';
import {
  cancelTicketReminders,
  scheduleTicketReminders,
} from '@/services/reminders/reminderScheduling';
import { refreshNotificationPermission } from '@/store/useNotificationPermissionStore';
import { showToast } from '@/store/useOverlayStore';

function showSchedulingError(): void {
  showToast({ message: "This phone couldn't set your ticket reminders.", isError: true });
}

/** Keeps the device's scheduled reminders in step with the tickets, however they change. */
export function useTicketReminders(): void {
  const tickets = usePlannerRecords('ticket');
  const isEnabled = usePreferences().notifications.ticket;
  const permission = useNotificationPermission();
  const today = useToday();

  useEffect(() => {
    void refreshNotificationPermission();
    // The user can change the permission in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshNotificationPermission();
    });
    return () => subscription.remove();
  }, []);

  // today is a dependency, to pick up a new time zone and the reminders beyond the phone's limit.
  useEffect(() => {
    if (permission !== 'granted') return;
    const scheduling = isEnabled ? scheduleTicketReminders(tickets) : cancelTicketReminders();
    scheduling.catch(showSchedulingError);
  }, [tickets, isEnabled, permission, today]);
}
