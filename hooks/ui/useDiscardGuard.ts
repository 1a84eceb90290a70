import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { confirmDiscard } from '@/store/useOverlayStore';

/** Asks before a back button or gesture removes a screen while hasUnsavedChanges is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  useLeaveGuard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
