import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import uniqBy from 'lodash/uniqBy';
import { MAX_STARS } from '../../constants/limits';
import { SETTINGS } from '../../constants/storage';
import { getFieldType } from '../../fieldTypes';
import { findFieldByUuid } from '../../fieldTypes/fieldRoles';
import { validateValue } from '../../fieldTypes/values';
import { splitSearchWords } from '../../utils/text';

/**
 * The one description of what a list shows. Statistics, PDF and export take the same object.
 *
 * A field has at most one filter: `{ fieldUuid, kind }`, where kind is "filled", "empty", "values" (with `values`),
 * "range" (with inclusive `min` and `max`, either of which may be null) or "contains" (with `text`).
 * A null `sort.fieldUuid` sorts by the order of creation.
 */
export const DEFAULT_VIEW = { search: '', filters: [], sort: { fieldUuid: null, direction: 'desc' }, layout: 'list' };

export const isViewFiltered = (view) => view.filters.length > 0 || splitSearchWords(view.search).length > 0;

export const findFilter = (filters, field) => filters.find(({ fieldUuid }) => fieldUuid === field.uuid);

export const removeFilter = (filters, fieldUuid) => filters.filter((filter) => filter.fieldUuid !== fieldUuid);

export const setFilter = (filters, filter) => [...removeFilter(filters, filter.fieldUuid), filter];

// A filter on 8 stars stays valid, and matches nothing, after the field is reduced to 5.
const isOperand = (value, field) =>
  !isNil(value) && !validateValue(value, { ...field, options: { maxStars: MAX_STARS } });

const FILTER_VALIDATORS = new Map([
  ['filled', () => true],
  ['empty', () => true],
  [
    'values',
    ({ values }, field) =>
      getFieldType(field).summaryKind !== 'presence' &&
      Array.isArray(values) &&
      values.every((value) => isOperand(value, field)),
  ],
  [
    'range',
    ({ min, max }, field) =>
      getFieldType(field).filterKind === 'range' &&
      !isNil(min ?? max) &&
      [min, max].every((bound) => isNil(bound) || isOperand(bound, field)),
  ],
  ['contains', ({ text }, field) => getFieldType(field).isSearchable && typeof text === 'string'],
]);

const toArray = (value) => (Array.isArray(value) ? value : []);

/** Drops the parts of `view` that do not apply to `fields`: after a structure edit, or when read from a backup. */
export const sanitizeView = ({ search, filters, sort, layout }, fields) => {
  const applicableFilters = toArray(filters).filter((filter) => {
    const field = findFieldByUuid(fields, filter?.fieldUuid);
    return field && FILTER_VALIDATORS.get(filter.kind)?.(filter, field);
  });
  const isSortApplicable = sort?.fieldUuid === null || findFieldByUuid(fields, sort?.fieldUuid);
  return {
    search: typeof search === 'string' ? search : '',
    filters: uniqBy(applicableFilters, 'fieldUuid'),
    sort: isSortApplicable
      ? { fieldUuid: sort.fieldUuid, direction: sort.direction === 'asc' ? 'asc' : 'desc' }
      : DEFAULT_VIEW.sort,
    layout: layout === 'grid' ? 'grid' : 'list',
  };
};

export const toSavedView = (name, { filters, sort, layout }) => ({ name, filters, sort, layout });

export const getSavedViews = ({ settings, fields }) =>
  toArray(settings[SETTINGS.SAVED_VIEWS])
    .filter((savedView) => typeof savedView?.name === 'string')
    .map((savedView) => toSavedView(savedView.name, sanitizeView(savedView, fields)));

/** The view that a collection opens with: its remembered sort and layout. */
export const getInitialView = ({ settings, fields }) =>
  sanitizeView({ sort: settings[SETTINGS.SORT], layout: settings[SETTINGS.LAYOUT] }, fields);

/** The default view is never named: a saved view equals it once the fields of its filters are deleted. */
export const findActiveSavedView = (collection, view) => {
  const isSameAs = (other) => isEqual(toSavedView('', view), toSavedView('', other));
  return isSameAs(DEFAULT_VIEW) ? undefined : getSavedViews(collection).find(isSameAs);
};

/** Makes a filter on the smart choice `oldValue` follow its rename. */
export const renameFilterValue = (filters, field, oldValue, newValue) => {
  const { toKey } = getFieldType(field);
  return filters.map((filter) => {
    if (filter.fieldUuid !== field.uuid || filter.kind !== 'values') return filter;
    return {
      ...filter,
      values: uniqBy(
        filter.values.map((value) => (toKey(value) === toKey(oldValue) ? newValue : value)),
        toKey,
      ),
    };
  });
};
