import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { MAX_IMPORT_ROW_COUNT } from '../../constants/limits';
import { UserError } from '../../utils/errors';
import { cleanText } from '../../utils/text';
import { removeFormulaGuard } from './formulaGuard';
import { isHeaderWord } from './headerHints';
import { HEADER_SEARCH_ROW_COUNT } from './headerRow';
import { repairQuotes } from './quoteRepair';

// On a tie the earlier one wins: text often contains commas, and rarely tabs.
const DELIMITERS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LINE_COUNT = 200;
const SAMPLE_LENGTH = 300_000;
const CHUNK_LENGTH = 256 * 1024;

const countDelimiters = (text, delimiter) => text.split(delimiter).length - 1;

/** The delimiter that occurs equally often, outside quotes, in the most lines. A single column gets the tab. */
const detectDelimiter = (text) => {
  const unquoted = text.slice(0, SAMPLE_LENGTH).replace(/(^|[\t;|,]) *"[^"]*(?:""[^"]*)*"(?= *(?:[\t;|,]|$))/gm, '$1x');
  const lines = unquoted.split('\n', SAMPLE_LINE_COUNT).filter((line) => line.trim());
  const candidates = DELIMITERS.map((delimiter) => {
    const counts = lines.map((line) => countDelimiters(line, delimiter)).filter(Boolean);
    const [usualCount = 0, lineCount = 0] = maxBy(Object.entries(countBy(counts)), 1) ?? [];
    const isPlausible =
      counts.length > lines.length / 2 || lines[0]?.includes(delimiter) || (lineCount > 1 && usualCount > 1);
    // Under a lone header such as "Price" or "Author", one comma a line is part of the value.
    const isPartOfValue =
      delimiter === ',' && Number(usualCount) === 1 && !lines[0].includes(',') && isHeaderWord(lines[0]);
    // The column count only breaks ties.
    return { delimiter, score: isPlausible && !isPartOfValue ? lineCount + counts.length + usualCount / 1000 : 0 };
  });
  return maxBy(candidates, 'score').delimiter;
};

const parseRows = (text, delimiter, job) =>
  new Promise((resolve, reject) => {
    const rows = [];
    let filledRowCount = 0;

    const addChunk = async ({ data, errors, meta }) => {
      // An error in the row after the last belongs to a row that the chunk cut, and that the next chunk parses again.
      const error = errors.find(({ row }) => row < data.length);
      if (error) throw new UserError('import.errors.badQuotes', { row: rows.length + error.row + 1 });
      for (const rawRow of data) {
        const row = rawRow.map((cell) => cell && removeFormulaGuard(cleanText(cell)));
        if (row.some(Boolean)) filledRowCount += 1;
        rows.push(row);
      }
      if (filledRowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT)
        throw new UserError('import.errors.tooManyRows');
      await job.reportProgress(meta.cursor / text.length);
    };

    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (results, parser) => {
        parser.pause();
        addChunk(results)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });

/** Splits delimited text into rows of cells. */
export const readCsvRows = async (rawText, job) => {
  // U+001A is the end-of-file mark of DOS programs.
  const text = rawText.replace(/\r+\n?/g, '\n').replace(/\n?\u001a?$/, '');
  const separatorLine = SEPARATOR_LINE.exec(text);
  const body = separatorLine ? text.slice(separatorLine[0].length) : text;
  if (!body.trim()) return [];
  const delimiter = separatorLine?.[1] ?? detectDelimiter(body);
  const standardText = body.includes('"') ? await repairQuotes(body, delimiter, job.createPhase(0, 0.4)) : body;
  return parseRows(standardText, delimiter, job.createPhase(0.4, 1));
};
