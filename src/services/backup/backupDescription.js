import compact from 'lodash/compact';

/** One line for each kind of stored data that a restore would remove or revert. Empty when nothing is lost. */
export const listLosses = ({ collections, absentItemCount, newerItemCount }, t) =>
  compact([
    ...collections.map(({ name, itemCount }) => t('restore.lostCollection', { name, count: itemCount })),
    absentItemCount && t('restore.lostAbsentItems', { count: absentItemCount }),
    newerItemCount && t('restore.lostNewerItems', { count: newerItemCount }),
  ]);

export const describeContents = ({ collectionCount, itemCount, photoCount }, t) =>
  t('backup.contents', {
    collections: t('counts.collections', { count: collectionCount }),
    items: t('counts.items', { count: itemCount }),
    photos: t('counts.photos', { count: photoCount }),
  });
