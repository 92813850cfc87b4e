import compact from 'lodash/compact';
import { truncateText } from '../../utils/text';

const MAX_QUOTE_LENGTH = 40;

/** What the import will do to one column beyond reading it as written. */
export const listColumnNotices = ({ field, report }, t) =>
  compact([
    report.mismatchCount &&
      t('import.notices.mismatches', {
        count: report.mismatchCount,
        example: truncateText(report.mismatchExample, MAX_QUOTE_LENGTH),
      }),
    report.placeholderCount && t('import.notices.placeholders', { count: report.placeholderCount }),
    report.roundedCount &&
      t('import.notices.rounded', { count: report.roundedCount, decimals: field.options.decimals }),
    report.shortYearCount && t('import.notices.shortYears', { count: report.shortYearCount }),
  ]);

export const listRequiredNotices = ({ table, mappings, collection }, t) =>
  (collection?.fields ?? [])
    .filter((field) => field.required)
    .map(({ uuid, label }) => ({
      label,
      count: table.rows.length - (mappings.find(({ field }) => field.uuid === uuid)?.report.valueCount ?? 0),
    }))
    .filter(({ count }) => count > 0)
    .map((params) => t('import.notices.blankRequired', params));

/** Accounts for the rows of the file that are not items. */
export const listRowNotices = (table, t) =>
  compact([
    table.titleLines.length &&
      t('import.notices.titleRows', {
        count: table.titleLines.length,
        example: truncateText(table.titleLines[0], MAX_QUOTE_LENGTH),
      }),
    !table.hasHeader && t('import.notices.noHeader'),
    table.blankRowCount && t('import.notices.blankRows', { count: table.blankRowCount }),
    table.repeatedHeaderCount && t('import.notices.repeatedHeaders', { count: table.repeatedHeaderCount }),
    table.omittedTotalCount && t('import.notices.totalRows', { count: table.omittedTotalCount }),
  ]);

/** Returns `{ title, message, choices }`, where each choice has a `value`, a `reading` and a `caption`. */
export const describeQuestion = (question, t) => {
  const { answerKey, label, cellText } = question;
  const getCaption = {
    encoding: ({ value }) => t(`import.encodings.${value}`),
    sheetName: ({ rowCount }) => t('counts.rows', { count: rowCount }),
    decimalMark: ({ value }) => (value === '.' ? t('import.decimalPoint') : t('import.decimalComma')),
    dateOrder: ({ value }) => (value === 'dmy' ? t('import.dayFirst') : t('import.monthFirst')),
  }[answerKey];
  return {
    title: t(`import.questionTitles.${answerKey}`),
    message: t(`import.questions.${answerKey}`, { label, text: cellText }),
    choices: question.choices.map((choice) => ({ ...choice, caption: getCaption(choice) })),
  };
};
