import { getFieldType } from '../../fieldTypes';
import { findFieldByUuid } from '../../fieldTypes/fieldRoles';
import { formatValue } from '../../fieldTypes/values';
import { isViewFiltered } from './viewModel';

const describeRange = ({ min = null, max = null }, field, localization) => {
  const { t } = localization;
  const type = getFieldType(field);
  const formatBound = (bound) => (type.formatBound ?? type.formatValue)(bound, field, localization);
  if (max === null) return t('filters.atLeast', { min: formatBound(min) });
  if (min === null) return t('filters.atMost', { max: formatBound(max) });

  const year = Number.parseInt(min, 10);
  const yearRange = type.getYearRange?.(year);
  if (yearRange?.min === min && yearRange?.max === max) return String(year);
  return min === max ? formatBound(min) : `${formatBound(min)} – ${formatBound(max)}`;
};

const CONDITION_DESCRIBERS = {
  filled: (filter, field, { t }) => t('filters.isFilled'),
  empty: (filter, field, { t }) => t('filters.isEmpty'),
  values: ({ values }, field, localization) =>
    values.map((value) => formatValue(value, field, localization)).join(', '),
  range: describeRange,
  contains: ({ text }, field, { t }) => t('filters.containsText', { text }),
};

export const describeCondition = (filter, field, localization) =>
  CONDITION_DESCRIBERS[filter.kind](filter, field, localization);

/** For example "Mint: Denver". */
export const describeFilter = (filter, fields, localization) => {
  const field = findFieldByUuid(fields, filter.fieldUuid);
  return localization.t('common.labelled', {
    label: field.label,
    value: describeCondition(filter, field, localization),
  });
};

/** Names the search and the filters of `view`. Empty when it has neither. */
export const describeCriteria = (view, fields, localization) => {
  const search = view.search.trim();
  const searchParts = search ? [localization.t('filters.searchText', { text: search })] : [];
  return [...searchParts, ...view.filters.map((filter) => describeFilter(filter, fields, localization))].join(' · ');
};

/** "300 items", or "12 of 300 items" when the view is filtered. */
export const describeItemCount = (matchCount, collection, view, { t }) =>
  isViewFiltered(view)
    ? t('counts.itemsOfTotal', { shown: matchCount, count: collection.itemCount })
    : t('counts.items', { count: matchCount });

export const describeSort = ({ fieldUuid, direction }, fields, t) =>
  findFieldByUuid(fields, fieldUuid)?.label ?? (direction === 'asc' ? t('sort.oldest') : t('sort.newest'));
