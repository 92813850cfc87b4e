import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import { FIELD_TYPES } from '../../fieldTypes';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { stripExtension } from '../../utils/fileNames';
import { processInPhases } from '../../utils/job';
import { truncateText } from '../../utils/text';
import { toLabelKey } from '../structureSchemas';
import { findTitleColumnIndex } from './titleColumn';
import { inferColumnType } from './typeInference';

// A plan is `{ name, titleIndex, skipExisting, columns }`, with one `{ index, label, type, fieldUuid, isSkipped }`
// for each column of the table. A column with a `fieldUuid` fills that existing field; any other creates a field.

/** `text` followed by `suffix`, shortened to a valid label and numbered until it differs from `takenLabels`. */
export const createUniqueLabel = (text, takenLabels, suffix = '') => {
  const takenKeys = new Set(takenLabels.map(toLabelKey));
  const buildLabel = (ending) => truncateText(text.replace(/\s+/g, ' '), MAX_LABEL_LENGTH - ending.length) + ending;
  let label = buildLabel(suffix);
  for (let number = 2; takenKeys.has(toLabelKey(label)); number += 1) label = buildLabel(`${suffix} ${number}`);
  return label;
};

/** The initial plan for importing `table` into `collection`, or into a new collection when that is undefined. */
export const proposePlan = async ({ table, fileName, collection, t }, job) => {
  const types = await processInPhases(table.columns, job, inferColumnType);
  const titleIndex = collection ? null : findTitleColumnIndex(table, types);
  const fields = collection?.fields ?? [];
  const takenLabels = fields.filter(isPhotoField).map(({ label }) => label);

  const columns = table.columns.map(({ index, header, filledCount }) => {
    const label = createUniqueLabel(header || t('import.unnamedColumn', { number: index + 1 }), takenLabels);
    takenLabels.push(label);
    const field = fields.find((candidate) => toLabelKey(candidate.label) === toLabelKey(label));
    return {
      index,
      label,
      type: index === titleIndex ? 'text' : types[index],
      fieldUuid: field?.uuid ?? null,
      isSkipped: !filledCount,
    };
  });
  const name = truncateText(stripExtension(fileName).replaceAll('_', ' '), MAX_NAME_LENGTH) || t('import.defaultName');
  return { name, titleIndex, skipExisting: false, columns };
};

/** Applies the user's edit of one column. `isTitle` makes it the title column. */
export const updatePlanColumn = (plan, { isTitle, ...column }) => {
  const canBeTitle = !column.isSkipped && FIELD_TYPES[column.type].isTitle;
  const otherTitleIndex = plan.titleIndex === column.index ? null : plan.titleIndex;
  const updateColumn = (existing) => {
    if (existing.index === column.index) return column;
    // A field takes one column, so the column that had it is skipped.
    const isDisplaced = !column.isSkipped && column.fieldUuid && existing.fieldUuid === column.fieldUuid;
    return isDisplaced ? { ...existing, isSkipped: true } : existing;
  };
  return {
    ...plan,
    titleIndex: isTitle && canBeTitle ? column.index : otherTitleIndex,
    columns: plan.columns.map(updateColumn),
  };
};
