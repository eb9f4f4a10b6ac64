import { create } from 'zustand';

const useSheetStore = create(() => ({ visibleCount: 0 }));

/** Counts a sheet as visible until the returned function is called. */
export function registerVisibleSheet(): () => void {
  useSheetStore.setState(({ visibleCount }) => ({ visibleCount: visibleCount + 1 }));
  return () => useSheetStore.setState(({ visibleCount }) => ({ visibleCount: visibleCount - 1 }));
}

export function useIsSheetVisible(): boolean {
  return useSheetStore(({ visibleCount }) => visibleCount > 0);
}
