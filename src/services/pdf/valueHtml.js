import escapeHtml from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import { getFieldType } from '../../fieldTypes';
import { formatValue } from '../../fieldTypes/values';

// An item with more text than this may break across pages. Keeping it whole would leave most of a page blank.
const MAX_UNBROKEN_TEXT_LENGTH = 1500;

const renderText = (value, field, localization) =>
  `<span class="text" dir="auto">${escapeHtml(formatValue(value, field, localization))}</span>`;

const RENDERERS = {
  stars: (value, field) =>
    `<span class="stars">${'★'.repeat(value)}${'☆'.repeat(field.options.maxStars - value)}</span>`,
  color: (value) => `<span class="swatch" style="background:${escapeHtml(value)}"></span>${escapeHtml(value)}`,
};

export const renderValue = (item, field, localization) => {
  if (!(field.id in item.values)) return '';
  const renderContent = RENDERERS[getFieldType(field).displayKind] ?? renderText;
  return renderContent(item.values[field.id], field, localization);
};

export const renderPhotos = (item) => item.photoDataUris.map((dataUri) => `<img alt="" src="${dataUri}">`).join('');

export const getBreakClass = (item, fields) =>
  sumBy(fields, (field) => String(item.values[field.id] ?? '').length) > MAX_UNBROKEN_TEXT_LENGTH ? 'long' : '';
