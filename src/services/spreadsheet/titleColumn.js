import maxBy from 'lodash/maxBy';
import { FIELD_TYPES } from '../../fieldTypes';
import { getMatchShare } from './cells';
import { readHeaderHints, splitHeaderWords } from './headerHints';

const scoreTitleColumn = (column, type, columnCount) => {
  const hints = readHeaderHints(column.header);
  const isSingleWord = splitHeaderWords(column.header).length === 1;
  const headerScore = ((hints.title ? 2 : 0) || (hints.name ? 1.5 : 0)) * (isSingleWord ? 2 : 1);
  const penalty =
    (hints.identifier ? 2 : 0) + (hints.owner ? 0.7 : 0) + (FIELD_TYPES[type].displayKind === 'paragraph' ? 1 : 0);
  const distinctShare = column.entries.length / column.filledCount;
  const wordShare = getMatchShare(column, (text) => /\p{L}{2}/u.test(text));
  return headerScore - penalty + distinctShare + wordShare - (0.5 * column.index) / columnCount;
};

/** The index of the column that most likely names the items, or null. `types` holds each column's inferred type. */
export const findTitleColumnIndex = ({ columns, rows }, types) => {
  const isPlainText = (type) => FIELD_TYPES[type].isSearchable && FIELD_TYPES[type].displayKind !== 'link';
  const candidates = columns.filter(({ index, filledCount }) => filledCount > 0 && isPlainText(types[index]));
  const getScore = (column) =>
    scoreTitleColumn(column, types[column.index], columns.length) + (2 * column.filledCount) / rows.length;
  return maxBy(candidates, getScore)?.index ?? null;
};
