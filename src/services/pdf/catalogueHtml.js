import escapeHtml from 'lodash/escape';
import partition from 'lodash/partition';
import { getFieldType } from '../../fieldTypes';
import { findTitleField, getItemTitle } from '../../fieldTypes/fieldRoles';
import { getPageSize } from './pageLayout';
import { getBreakClass, renderPhotos, renderValue } from './valueHtml';

/** A block for each item: its title, the chosen values beside its photos, and long notes below. */
export const createCatalogueLayout = ({ collection, fields, regionCode, localization }) => {
  const [titleFields, listedFields] = partition(fields, (field) => field === findTitleField(collection.fields));
  const [noteFields, shortFields] = partition(listedFields, (field) => getFieldType(field).displayKind === 'paragraph');

  const renderPairs = (item, pairFields) =>
    pairFields
      .filter(({ id }) => id in item.values)
      .map((field) => `<dt>${escapeHtml(field.label)}</dt><dd>${renderValue(item, field, localization)}</dd>`)
      .join('');

  return {
    page: getPageSize(regionCode),
    fontSize: 9,
    openingHtml: '',
    closingHtml: '',
    renderItem: (item, index) => `
      <article class="${getBreakClass(item, fields)}">
        <h2><span class="muted">${index + 1}.</span> <span dir="auto">${escapeHtml(getItemTitle(item, titleFields, localization.t))}</span></h2>
        <div class="entry"><dl>${renderPairs(item, shortFields)}</dl><div class="photos">${renderPhotos(item)}</div></div>
        <dl class="notes">${renderPairs(item, noteFields)}</dl>
      </article>`,
  };
};
