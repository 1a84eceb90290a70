import { DEFAULT_PREFERENCES, SINGLETON_KEY } from '@/constants/planner';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';
import type { Preferences } from '@/types/planner';

export function usePreferences(): Preferences {
  return usePlannerRecord('preferences', SINGLETON_KEY) ?? DEFAULT_PREFERENCES;
}
