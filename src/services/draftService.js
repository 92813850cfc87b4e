import compact from 'lodash/compact';
import { SETTINGS } from '../constants/storage';
import { selectCatalogue } from '../db/catalogue';
import { selectItemIdByUuid } from '../db/items';
import { deleteSetting, selectSetting, writeSetting } from '../db/settings';
import { findFieldByUuid, getPhotoNames, isPhotoField } from '../fieldTypes/fieldRoles';
import { parseInput, toInput } from '../fieldTypes/values';
import { getLocalizationFor } from '../locales';

/** Rewrites an input that was typed under another locale, where "03/04/2021" or "1,234" meant something else. */
const convertInput = (input, field, sourceLocale, localization) => {
  if (sourceLocale === localization.locale) return input;
  const { value } = parseInput(input, field, getLocalizationFor(sourceLocale));
  return value === null ? input : toInput(value, field, localization);
};

/** Keeps the open Item Form across a process kill. `inputs` holds the edited inputs by field id. */
export const createDraftService = ({ device, database, photos, getLocalization }) => {
  /** `pendingPhotoField` is the field that the camera or gallery is about to fill. */
  const saveDraft = ({ collection, itemUuid, inputs, pendingPhotoField }) => {
    const draft = {
      collectionUuid: collection.uuid,
      itemUuid,
      locale: getLocalization().locale,
      entries: collection.fields
        .filter(({ id }) => id in inputs)
        .map(({ id, uuid, type }) => ({ uuid, type, input: inputs[id] })),
      photoNames: getPhotoNames(inputs, collection.fields),
      pendingFieldUuid: pendingPhotoField?.uuid,
    };
    return database.runExclusive((db) => writeSetting(db, SETTINGS.DRAFT, draft));
  };

  /** Deletes the draft, and those of its photos that no item holds. */
  const discardDraft = async () => {
    const draft = await database.runExclusive(async (db) => {
      const stored = await selectSetting(db, SETTINGS.DRAFT);
      if (stored) await deleteSetting(db, SETTINGS.DRAFT);
      return stored;
    });
    await photos.deleteUnreferencedPhotos(draft?.photoNames ?? []);
  };

  const loadDraft = () =>
    database.runExclusive(async (db) => {
      const draft = await selectSetting(db, SETTINGS.DRAFT);
      if (!draft) return null;
      const collection = (await selectCatalogue(db)).find(({ uuid }) => uuid === draft.collectionUuid);
      return { ...draft, collection, itemId: draft.itemUuid && (await selectItemIdByUuid(db, draft.itemUuid)) };
    });

  const recoverInputs = async ({ collection, entries, locale, pendingFieldUuid }) => {
    const inputEntries = entries.map(({ uuid, type, input }) => {
      const field = findFieldByUuid(collection.fields, uuid);
      return field?.type === type && [field.id, convertInput(input, field, locale, getLocalization())];
    });
    const inputs = Object.fromEntries(compact(inputEntries));

    const pendingField = findFieldByUuid(collection.fields.filter(isPhotoField), pendingFieldUuid);
    if (pendingField) {
      // An unreadable camera result must not cost the typed text.
      const fileName = await device.photoPicker
        .getPendingImage()
        .then((uri) => uri && photos.importPhoto(uri))
        .catch(() => null);
      if (fileName) inputs[pendingField.id] = fileName;
    }
    return inputs;
  };

  return {
    saveDraft,
    discardDraft,

    /** Returns `{ collection, itemId, inputs }` of the form that was open when the app was killed, or null. */
    recoverDraft: async () => {
      const draft = await loadDraft();
      if (!draft) return null;
      const { collection, itemId, itemUuid } = draft;
      const hasTarget = collection && (itemId || !itemUuid);
      const inputs = hasTarget ? await recoverInputs(draft) : {};
      if (!Object.keys(inputs).length) {
        await discardDraft();
        return null;
      }
      await saveDraft({ collection, itemUuid, inputs });
      return { collection, itemId, inputs };
    },

    savePinnedFields: (collectionId, fieldUuids) =>
      database.runExclusive((db) => writeSetting(db, SETTINGS.PINNED_FIELDS, fieldUuids, collectionId)),
  };
};
