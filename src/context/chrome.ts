import { create } from 'zustand';

interface Chrome {
  /** Measured by the tab bar; 0 beside the sidebar. */
  tabBarHeight: number;
  /** Set by the mini player, so that content and toasts keep clear of it. */
  floatingHeight: number;
}

/** The room that the app's own bars take at the foot of the window. */
export const useChrome = create<Chrome>(() => ({ tabBarHeight: 0, floatingHeight: 0 }));
