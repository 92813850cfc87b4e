import countBy from 'lodash/countBy';
import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';

const SAMPLE_ROW_COUNT = 200;

const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;

const createRowReaders = (delimiter) => {
  const separator = escapeRegExp(delimiter);
  const standardCell = new RegExp(
    `(?: *"([^"]*(?:""[^"]*)*)" *|(?! *")([^${separator}\\n]*))([${separator}\\n]|$)`,
    'y',
  );
  const lenientCell = new RegExp(`(?: *"(.*?)" *|([^${separator}]*))(${separator}|$)`, 'y');

  /** Returns `{ cells, end }` for the row at `start`, or null when a cell does not match `cellPattern`. */
  const readRow = (cellPattern, text, start) => {
    const cells = [];
    cellPattern.lastIndex = start;
    for (let match = cellPattern.exec(text); match; match = cellPattern.exec(text)) {
      const [, quoted, unquoted, terminator] = match;
      cells.push(quoted?.replaceAll('""', '"') ?? unquoted);
      if (terminator !== delimiter) return { cells, end: cellPattern.lastIndex };
    }
    return null;
  };

  return {
    readStandardRow: (text, start) => readRow(standardCell, text, start),

    /** The ways to read one line whose quotes are not standard, most likely first. */
    listLineReadings: (line) => [
      ...(line.includes('\\"') ? [readRow(standardCell, line.replaceAll('\\"', '""'), 0)?.cells ?? []] : []),
      // A quote closes its cell only before a delimiter.
      readRow(lenientCell, line, 0).cells,
      line.split(delimiter),
    ],
  };
};

/** Splits `text` into `{ source, cells }`. A row that is not standard CSV is one line, and has no `cells`. */
function* splitRows(text, readStandardRow) {
  for (let start = 0; start < text.length;) {
    const row = readStandardRow(text, start);
    const end = row?.end ?? (text.indexOf('\n', start) + 1 || text.length);
    yield { source: text.slice(start, end).replace(/\n$/, ''), cells: row?.cells };
    start = end;
  }
}

/**
 * Rewrites `text` as standard CSV. People type inch marks and quoted titles without escaping them, and a standard
 * parser then merges cells or whole rows. Each doubtful row gets the reading that gives it the usual number of cells.
 */
export const repairQuotes = async (text, delimiter, job) => {
  const { readStandardRow, listLineReadings } = createRowReaders(delimiter);

  const sampleWidths = [];
  for (const { source, cells = listLineReadings(source)[0] } of splitRows(text, readStandardRow)) {
    if (source && sampleWidths.push(cells.length) === SAMPLE_ROW_COUNT) break;
  }
  const widthCounts = countBy(sampleWidths);
  const usualWidth = maxBy(sampleWidths, (width) => widthCounts[width]);
  const findFittingReading = (line) => listLineReadings(line).find((cells) => cells.length === usualWidth);

  const readCellRows = ({ source, cells }) => {
    if (!cells) return [findFittingReading(source) ?? listLineReadings(source)[0]];
    // Two stray quotes can pair up into a valid quoted cell. On one line that is likely only with tabs: text has none.
    const isSuspect = cells.length !== usualWidth && (delimiter === '\t' || /\n|\\"/.test(source));
    const lineReadings = isSuspect ? source.split('\n').map(findFittingReading) : [];
    return isSuspect && lineReadings.every(Boolean) ? lineReadings : [cells];
  };

  const paddedQuote = new RegExp(`(^|${escapeRegExp(delimiter)}) +"|" +(${escapeRegExp(delimiter)}|$)`);
  const lines = [];
  let offset = 0;
  for (const row of splitRows(text, readStandardRow)) {
    const isDoubtful = row.source.includes('"') && (row.cells?.length !== usualWidth || paddedQuote.test(row.source));
    lines.push(
      isDoubtful
        ? readCellRows(row)
            .map((cells) => cells.map(quoteCell).join(delimiter))
            .join('\n')
        : row.source,
    );
    offset += row.source.length;
    if (lines.length % SAMPLE_ROW_COUNT === 0) await job.reportProgress(offset / text.length);
  }
  return lines.join('\n');
};
