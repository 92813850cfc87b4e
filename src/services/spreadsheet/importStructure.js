import sortBy from 'lodash/sortBy';
import { DEFAULT_ACCENT } from '../../constants/appearance';
import { MAX_LIST_FIELD_COUNT } from '../../constants/limits';
import { getFieldType } from '../../fieldTypes';
import { findTitleField } from '../../fieldTypes/fieldRoles';
import { toLabelKey } from '../structureSchemas';
import { readHeaderHints } from './headerHints';
import { createUniqueLabel } from './importPlan';

/** Short, mostly filled columns that differ between rows help to tell items apart in the list. */
const isWorthListing = ({ index, field, report }, table) =>
  ['text', 'stars'].includes(getFieldType(field).displayKind) &&
  report.valueCount >= table.rows.length / 2 &&
  (table.columns[index].entries.length > 1 || table.rows.length === 1) &&
  !readHeaderHints(field.label).identifier;

/** Returns the field for the cells that do not fit `field`, inserting it after `field` unless `fields` has it. */
const addOverflowField = (fields, field, mappedUuids, { createUuid, t }) => {
  const suffix = ` ${t('import.overflowSuffix')}`;
  const usualKey = toLabelKey(createUniqueLabel(field.label, [], suffix));
  const existing = fields.find(
    ({ uuid, label, type }) =>
      toLabelKey(label) === usualKey && ['text', 'multiline'].includes(type) && !mappedUuids.includes(uuid),
  );
  if (existing) return existing;

  const position = fields.findIndex(({ uuid }) => uuid === field.uuid) + 1;
  // A text field ahead of the title field would become the title.
  const type = findTitleField(fields.slice(0, position)) ? 'text' : 'multiline';
  const label = createUniqueLabel(
    field.label,
    fields.map((other) => other.label),
    suffix,
  );
  const overflowField = { uuid: createUuid(), label, type };
  fields.splice(position, 0, overflowField);
  return overflowField;
};

/** Returns the `structure` to save, and `targets`: each mapping with its `fieldUuid` and, for mismatches, `overflowUuid`. */
export const buildImportStructure = ({ table, plan, mappings, collection }, { createUuid, t }) => {
  const orderedMappings = sortBy(mappings, ({ index }) => index !== plan.titleIndex);
  const listedMappings = collection
    ? []
    : orderedMappings
        .filter((mapping) => mapping.index !== plan.titleIndex && isWorthListing(mapping, table))
        .slice(0, MAX_LIST_FIELD_COUNT);

  const fields = [...(collection?.fields ?? [])];
  const targets = orderedMappings.map((mapping) => {
    if (mapping.field.uuid) return { ...mapping, fieldUuid: mapping.field.uuid };
    const field = { ...mapping.field, uuid: createUuid(), showInList: listedMappings.includes(mapping) };
    fields.push(field);
    return { ...mapping, field, fieldUuid: field.uuid };
  });

  const mappedUuids = targets.map(({ fieldUuid }) => fieldUuid);
  for (const target of targets.filter(({ report }) => report.mismatchCount > 0)) {
    target.overflowUuid = addOverflowField(fields, target.field, mappedUuids, { createUuid, t }).uuid;
    mappedUuids.push(target.overflowUuid);
  }
  return { structure: { ...(collection ?? { name: plan.name, color: DEFAULT_ACCENT }), fields }, targets };
};
