import { SETTINGS } from '../../constants/storage';
import { selectCollection } from '../../db/catalogue';
import { recordChanges } from '../../db/changes';
import { writeSetting } from '../../db/settings';
import { nameSchema, parseWithSchema, toLabelKey } from '../structureSchemas';
import { getSavedViews, toSavedView } from './viewModel';

export const createViewService = ({ database }) => {
  /** Removes the saved view called `name`, in any case, and appends `replacements`. */
  const replaceSavedView = (collectionId, name, replacements) =>
    database.runTransaction(async (db) => {
      const savedViews = getSavedViews(await selectCollection(db, collectionId));
      const otherViews = savedViews.filter((savedView) => toLabelKey(savedView.name) !== toLabelKey(name));
      await writeSetting(db, SETTINGS.SAVED_VIEWS, [...otherViews, ...replacements], collectionId);
      await recordChanges(db, 'collection', [collectionId], new Date().toISOString());
    });

  return {
    saveSortAndLayout: (collectionId, { sort, layout }) =>
      database.runTransaction(async (db) => {
        await writeSetting(db, SETTINGS.SORT, sort, collectionId);
        await writeSetting(db, SETTINGS.LAYOUT, layout, collectionId);
      }),

    saveNamedView: async (collectionId, name, view) =>
      replaceSavedView(collectionId, name, [toSavedView(parseWithSchema(nameSchema, name), view)]),

    deleteNamedView: (collectionId, name) => replaceSavedView(collectionId, name, []),
  };
};
