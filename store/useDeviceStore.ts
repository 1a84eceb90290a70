import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ThemeName } from '@/constants/theme';

/** Choices that belong to this device and are not synced. */
interface DeviceState {
  themePreference: ThemeName | 'system';
  selectedSiteId: string | null;
  /** An invitation that was opened before sign-in. */
  pendingInvitationToken: string | null;
}

export const useDeviceStore = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      themePreference: 'system',
      selectedSiteId: null,
      pendingInvitationToken: null,
    }),
    {
      name: 'flyday.device',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function selectSite(siteId: string): void {
  useDeviceStore.setState({ selectedSiteId: siteId });
}
