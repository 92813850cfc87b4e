import Big from 'big.js';
import { getFieldType, hasOption } from '../../fieldTypes';
import { findFieldByUuid } from '../../fieldTypes/fieldRoles';
import { processInPhases } from '../../utils/job';
import { countDecimals, parseDecimal } from '../../utils/numberText';
import { hasShortYear } from './cellNormalizers';
import { getCellText } from './cells';
import { computeOnce, getEntryReader } from './columnCache';
import { buildConventionQuestion, collectEvidence, settleConventions } from './conventions';
import { getTrialField, narrowOptions } from './trialField';

const SAMPLE_COUNT = 3;

/** Reads every distinct cell as the import will, and counts what the user should be told. */
const inspectColumn = (column, field, conventions) => {
  const report = {
    samples: [],
    valueCount: 0,
    mismatchCount: 0,
    placeholderCount: 0,
    roundedCount: 0,
    shortYearCount: 0,
    maxDecimals: 0,
    maxValue: 0,
  };
  const isDecimal = hasOption(field.type, 'decimals');
  const isDate = getFieldType(field).inputKind === 'date';

  const readEntry = getEntryReader(column, field, conventions);
  for (const entry of column.entries) {
    const { cell, count } = entry;
    const { value, input, isMismatch } = readEntry(entry);
    if (isMismatch) report.mismatchExample ??= getCellText(cell);
    if (value === null) {
      report[isMismatch ? 'mismatchCount' : 'placeholderCount'] += count;
      continue;
    }
    report.valueCount += count;
    if (report.samples.length < SAMPLE_COUNT) report.samples.push(value);
    if (typeof value === 'number') report.maxValue = Math.max(report.maxValue, value);
    if (isDate && hasShortYear(cell)) report.shortYearCount += count;
    if (isDecimal) {
      const exact = parseDecimal(input, conventions.decimalMark);
      report.maxDecimals = Math.max(report.maxDecimals, countDecimals(exact));
      if (countDecimals(exact) > field.options.decimals && !new Big(exact).eq(value)) report.roundedCount += count;
    }
  }
  return report;
};

/** The field to read the column's cells with. An existing number field without a unit accepts the column's own. */
const createReadingField = (column, type, existingField) => {
  const trialField = getTrialField(column, existingField?.type ?? type);
  if (!existingField) return trialField;
  return {
    type: existingField.type,
    options: { ...existingField.options, unit: existingField.options.unit || trialField.options.unit },
  };
};

/**
 * Returns `{ question }` when a column's decimal mark or date order is unsettled. Otherwise returns `{ mappings }`:
 * for each column that is not skipped, its target `field`, how it is read, and a `report`.
 */
export const previewImport = async ({ table, plan, collection, answers, localization }, job) => {
  const readings = await processInPhases(plan.columns, job.createPhase(0, 0.5), (planColumn) => {
    const column = table.columns[planColumn.index];
    const existingField = collection && findFieldByUuid(collection.fields, planColumn.fieldUuid);
    const readingField = createReadingField(column, planColumn.type, existingField);
    const evidence = computeOnce(column, ['evidence', readingField], () => collectEvidence(column, readingField));
    return { ...planColumn, column, existingField, readingField, evidence };
  });

  const fileEvidence = readings.map(({ evidence }) => evidence);
  const included = readings
    .filter(({ isSkipped }) => !isSkipped)
    .map((reading) => ({ ...reading, conventions: settleConventions(reading.evidence, fileEvidence, answers) }));
  const unsettled = included.find(({ conventions }) => !conventions);
  if (unsettled) return { question: buildConventionQuestion(unsettled.evidence, unsettled.label, localization) };

  const mappings = await processInPhases(
    included,
    job.createPhase(0.5, 1),
    ({ index, label, type, column, existingField, readingField, conventions }) => {
      const report = computeOnce(column, ['report', readingField, conventions], () =>
        inspectColumn(column, readingField, conventions),
      );
      const field = existingField ?? { label, type, options: narrowOptions(readingField, report) };
      return { index, field, column, readEntry: getEntryReader(column, readingField, conventions), report };
    },
  );
  return { mappings };
};
