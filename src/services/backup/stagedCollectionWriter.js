import { SETTINGS } from '../../constants/storage';
import { insertCollection } from '../../db/collections';
import { selectCollectionFields, upsertFields } from '../../db/fields';
import { insertItems } from '../../db/items';
import { writeSetting } from '../../db/settings';
import { selectStagedItemIds, selectStagedItems } from '../../db/staging';
import { writeValues } from '../../db/values';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { processInBatches } from '../../utils/job';
import { getInitialView, getSavedViews } from '../views/viewModel';
import { indexByUuid } from './stagingChecks';

const writeSettings = async (db, collectionId, collection, lastItemNumber) => {
  const { sort, layout } = getInitialView(collection);
  const itemCounter = collection.settings[SETTINGS.ITEM_COUNTER];
  const settings = {
    [SETTINGS.SORT]: sort,
    [SETTINGS.LAYOUT]: layout,
    [SETTINGS.SAVED_VIEWS]: getSavedViews(collection),
    [SETTINGS.ITEM_COUNTER]: Math.max(lastItemNumber, Number.isSafeInteger(itemCounter) ? itemCounter : 0),
  };
  for (const [key, value] of Object.entries(settings)) await writeSetting(db, key, value, collectionId);
};

/**
 * Inserts a staged collection with its fields, items and values, inside the caller's transaction.
 * `takePhotoName(name)` returns an unused stored file for the backup's photo `name`, or null when it is missing.
 */
export const writeStagedCollection = async (db, collection, takePhotoName, job) => {
  const collectionId = await insertCollection(db, collection);
  await upsertFields(
    db,
    collectionId,
    collection.fields.map((field) => ({ ...field, options: field.storedOptions })),
  );
  const fieldsByUuid = indexByUuid(await selectCollectionFields(db, collectionId));

  let lastItemNumber = 0;
  await processInBatches(await selectStagedItemIds(db, collection.uuid), job, async (stagedIds) => {
    const items = await selectStagedItems(db, stagedIds);
    for (const item of items) {
      lastItemNumber = Math.max(item.number ?? 0, lastItemNumber + 1);
      item.number = lastItemNumber;
    }
    const itemIds = await insertItems(db, collectionId, items);
    const writes = items.flatMap(({ entries }, index) =>
      entries.map(([fieldUuid, value]) => {
        const field = fieldsByUuid.get(fieldUuid);
        return { itemId: itemIds[index], field, value: isPhotoField(field) ? takePhotoName(value) : value };
      }),
    );
    await writeValues(
      db,
      writes.filter(({ value }) => value !== null),
    );
  });
  await writeSettings(db, collectionId, collection, lastItemNumber);
};
