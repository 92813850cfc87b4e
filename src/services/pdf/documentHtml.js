import compact from 'lodash/compact';
import escapeHtml from 'lodash/escape';
import { toLocalIsoDate } from '../../utils/dateText';
import { processInBatches } from '../../utils/job';
import { describeCriteria, describeItemCount } from '../views/viewDescription';
import { createCatalogueLayout } from './catalogueHtml';
import { buildStylesheet } from './stylesheet';
import { createTableLayout } from './tableHtml';

const LAYOUT_FACTORIES = { table: createTableLayout, catalogue: createCatalogueLayout };
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const renderHeader = ({ collection, view, items, localization }) => {
  const metadataParts = compact([
    localization.formatDate(toLocalIsoDate(new Date())),
    describeItemCount(items.length, collection, view, localization),
    describeCriteria(view, collection.fields, localization),
  ]);
  const description = collection.description ? `<p dir="auto">${escapeHtml(collection.description)}</p>` : '';
  return `<header><h1 dir="auto">${escapeHtml(collection.name)}</h1>${description}<p class="muted">${escapeHtml(metadataParts.join(' · '))}</p></header>`;
};

const renderTotals = ({ totals, localization: { t } }) => {
  if (!totals.length) return '';
  const pairs = totals.map(({ field, text, emptyCount }) => {
    const note = emptyCount ? t('pdf.itemsWithoutValue', { count: emptyCount }) : t('pdf.allItemsHaveValue');
    return `<dt>${escapeHtml(field.label)}</dt><dd><b>${escapeHtml(text)}</b> <span class="muted">· ${escapeHtml(note)}</span></dd>`;
  });
  return `<section class="totals"><h2>${escapeHtml(t('pdf.totals'))}</h2><dl>${pairs.join('')}</dl></section>`;
};

/** Returns `{ html, page }` for `report`. */
export const renderDocument = async (report, job) => {
  const { collection, localization } = report;
  const { page, fontSize, openingHtml, closingHtml, renderItem } = LAYOUT_FACTORIES[report.layout](report);
  const itemChunks = [];
  await processInBatches(report.items, job, (items, offset) => {
    itemChunks.push(items.map((item, index) => renderItem(item, offset + index)).join(''));
  });

  const html = `<!DOCTYPE html>
    <html lang="${escapeHtml(localization.locale)}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <title>${escapeHtml(collection.name)}</title>
        <style>${buildStylesheet({ collection, page, fontSize })}</style>
      </head>
      <body>${renderHeader(report)}${openingHtml}${itemChunks.join('')}${closingHtml}${renderTotals(report)}</body>
    </html>`;
  return { html, page };
};
