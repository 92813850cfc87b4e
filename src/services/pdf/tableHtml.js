import escapeHtml from 'lodash/escape';
import { getFieldType } from '../../fieldTypes';
import { isSummableField } from '../../fieldTypes/fieldRoles';
import { planTable } from './pageLayout';
import { getBreakClass, renderPhotos, renderValue } from './valueHtml';

const renderCell = (tag, field, html) => `<${tag}${isSummableField(field) ? ' class="numeric"' : ''}>${html}</${tag}>`;

/** One flowing table with a `tbody` for each item, so that a row and its details stay on one page. */
export const createTableLayout = (report) => {
  const { totals, hasThumbnails, localization } = report;
  const { page, fontSize, columnFields, detailFields, columnPercentages } = planTable(report);
  const detailSpan = Math.max(columnPercentages.length - 1, 1);

  const renderRow = (tag, { number, photo = '' }, renderField) => {
    const photoCell = hasThumbnails ? `<${tag}>${photo}</${tag}>` : '';
    const cells = columnFields.map((field) => renderCell(tag, field, renderField(field)));
    return `<tr><${tag} class="numeric">${number}</${tag}>${photoCell}${cells.join('')}</tr>`;
  };

  const renderDetails = (item) => {
    const details = detailFields
      .filter(({ id }) => id in item.values)
      .map((field) => {
        const tag = getFieldType(field).displayKind === 'paragraph' ? 'div' : 'span';
        return `<${tag} class="detail"><b>${escapeHtml(field.label)}:</b> ${renderValue(item, field, localization)}</${tag}>`;
      });
    return details.length
      ? `<tr class="details"><td></td><td colspan="${detailSpan + (columnFields.length ? 0 : 1)}">${details.join(' ')}</td></tr>`
      : '';
  };

  const columns = columnPercentages.map((percentage) => `<col style="width:${percentage.toFixed(2)}%">`);
  // With no field columns, an unsized column takes the width that the details need.
  if (!columnFields.length) columns.push('<col>');
  const headerRow = renderRow('th', { number: '#' }, (field) => escapeHtml(field.label));
  const findTotal = (field) => totals.find((total) => total.field === field);
  const sumRow = renderRow('td', { number: 'Σ' }, (field) => escapeHtml(findTotal(field)?.text));

  return {
    page,
    fontSize,
    openingHtml: `<table><colgroup>${columns.join('')}</colgroup><thead>${headerRow}</thead>`,
    closingHtml: `${columnFields.some(findTotal) ? `<tbody class="sum">${sumRow}</tbody>` : ''}</table>`,
    renderItem: (item, index) => {
      const leadingCells = { number: `<span class="muted">${index + 1}</span>`, photo: renderPhotos(item) };
      const row = renderRow('td', leadingCells, (field) => renderValue(item, field, localization));
      return `<tbody class="${getBreakClass(item, report.fields)}">${row}${renderDetails(item)}</tbody>`;
    },
  };
};
