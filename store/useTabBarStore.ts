import { create } from 'zustand';

/** A tab screen hides the tab bar while it shows its own bar in that position. */
export const useTabBarStore = create<{ isHidden: boolean }>()(() => ({ isHidden: false }));
