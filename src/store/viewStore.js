import { create } from 'zustand';

/** The parts of each collection's view that the user changed since launch, by collection id. */
export const useViewStore = create((set) => ({
  changesByCollectionId: {},

  updateView: (collectionId, changes) =>
    set(({ changesByCollectionId }) => ({
      changesByCollectionId: {
        ...changesByCollectionId,
        [collectionId]: { ...changesByCollectionId[collectionId], ...changes },
      },
    })),

  clearViews: () => set({ changesByCollectionId: {} }),
}));
