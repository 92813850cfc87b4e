import { create } from 'zustand';

/** `selectedIds` is a Set of item ids while the list is in selection mode, and null otherwise. */
export const useSelectionStore = create((set) => ({
  selectedIds: null,

  selectItems: (itemIds) => set({ selectedIds: new Set(itemIds) }),

  toggleItem: (itemId) =>
    set((state) => {
      const selectedIds = new Set(state.selectedIds);
      if (!selectedIds.delete(itemId)) selectedIds.add(itemId);
      return { selectedIds };
    }),

  endSelection: () => set({ selectedIds: null }),
}));
