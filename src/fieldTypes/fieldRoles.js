import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { MAX_LIST_FIELD_COUNT } from '../constants/limits';
import { getFieldType } from './index';

export const isPhotoField = (field) => getFieldType(field).isPhoto;

export const isSummableField = (field) => getFieldType(field).summaryKind === 'distribution';

export const findTitleField = (fields) => fields.find((field) => getFieldType(field).isTitle);

export const findFieldByUuid = (fields, uuid) => fields.find((field) => field.uuid === uuid);

/** The fields that a list row shows. `rowFields` is their union. */
export const getListFields = (fields) => {
  const titleField = findTitleField(fields);
  const thumbnailField = fields.find(isPhotoField);
  const summaryFields = fields
    .filter((field) => field.showInList && field !== titleField && field !== thumbnailField)
    .slice(0, MAX_LIST_FIELD_COUNT);
  return { thumbnailField, summaryFields, rowFields: uniq(compact([titleField, thumbnailField, ...summaryFields])) };
};

export const getItemTitle = (item, fields, t) =>
  item.values[findTitleField(fields)?.id] ?? t('item.untitled', { number: item.number });

/** The photo file names among `values`, which is keyed by field id. */
export const getPhotoNames = (values, fields) => compact(fields.filter(isPhotoField).map((field) => values[field.id]));
