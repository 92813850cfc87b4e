import { getReadableColor } from '../../theme/colors';
import { PAGE_MARGIN, THUMBNAIL_SIZE } from './pageLayout';

// Hex escapes keep user text from ending the string or the style element.
const toCssString = (text) =>
  `"${Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;

export const buildStylesheet = ({ collection, page, fontSize }) => {
  const accent = getReadableColor(collection.color, '#FFFFFF');
  const fontFamily = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';
  return `
    @page {
      size: ${page.width}pt ${page.height}pt;
      margin: ${PAGE_MARGIN}pt;
      font: 8pt ${fontFamily};
      color: #5b6472;
      @bottom-left { content: ${toCssString(collection.name)}; }
      @bottom-right { content: counter(page) " / " counter(pages); }
    }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; font: 9pt/1.35 ${fontFamily}; color: #1c2433; overflow-wrap: anywhere; }
    header { margin-bottom: 12pt; }
    h1 { margin: 0 0 2pt; font-size: 20pt; color: ${accent}; }
    h2 { margin: 0 0 5pt; font-size: 12pt; break-after: avoid; }
    p { margin: 0 0 2pt; }
    .muted, dt { color: #5b6472; }
    .text { white-space: pre-wrap; }
    .numeric { text-align: right; font-variant-numeric: tabular-nums; }
    .stars { color: #b87503; }
    .swatch { display: inline-block; width: 0.9em; height: 0.9em; margin-right: 0.3em; border: 0.5pt solid #5b6472; border-radius: 50%; vertical-align: -0.1em; }

    table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${fontSize}pt; }
    thead { display: table-header-group; }
    th, td { padding: 0.45em 0.5em; text-align: left; vertical-align: top; }
    th { background: ${accent}; color: #fff; vertical-align: bottom; }
    tbody { border-bottom: 0.5pt solid #d5dbe6; }
    tbody, article, .totals { break-inside: avoid; }
    .long { break-inside: auto; }
    .details td { padding-top: 0; }
    .detail { margin-right: 1.2em; }
    .sum td { border-top: 1pt solid #1c2433; font-weight: bold; }
    td img { display: block; width: ${THUMBNAIL_SIZE}pt; max-width: 100%; height: ${THUMBNAIL_SIZE}pt; object-fit: contain; }

    article { padding: 10pt 0; border-top: 0.5pt solid #d5dbe6; }
    .entry { display: flex; gap: 14pt; align-items: flex-start; }
    .photos { display: flex; flex: none; flex-wrap: wrap; gap: 6pt; justify-content: flex-end; max-width: 236pt; }
    .photos img { max-width: 115pt; max-height: 140pt; align-self: flex-start; border-radius: 3pt; }
    dl { display: grid; flex: 1; grid-template-columns: 80pt 1fr; gap: 2pt 8pt; margin: 0; }
    dd { margin: 0; }
    .notes { margin-top: 2pt; }
    .totals { margin-top: 12pt; padding-top: 8pt; border-top: 1.5pt solid ${accent}; }
  `;
};
