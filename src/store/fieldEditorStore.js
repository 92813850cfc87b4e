import { create } from 'zustand';

/**
 * Connects the Collection Editor to the Field Editor, which is a separate route.
 * `request` is `{ field, otherFields, usage, accent, onSubmit }`; `field` is undefined when adding one.
 */
export const useFieldEditorStore = create((set) => ({
  request: null,
  setRequest: (request) => set({ request }),
}));
