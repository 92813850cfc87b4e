/** Directory names. `device.files` keeps PHOTOS in the documents directory and the others in the cache. */
export const DIRECTORIES = {
  PHOTOS: 'photos',
  STAGING: 'staging',
  TRANSFER: 'transfer',
};

/** Keys of the settings table. */
export const SETTINGS = {
  PREFERENCES: 'preferences',
  DRAFT: 'draft',
  REMINDER_DISMISSAL: 'reminderDismissal',
  ITEM_COUNTER: 'itemCounter',
  SORT: 'sort',
  LAYOUT: 'layout',
  SAVED_VIEWS: 'savedViews',
  PINNED_FIELDS: 'pinnedFields',
};

/** Items per statement in bulk reads and writes. Bounds memory and the interval between progress reports. */
export const ITEM_BATCH_SIZE = 1000;
