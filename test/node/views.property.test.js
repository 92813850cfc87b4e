import * as fc from 'fast-check';
import { checkProperty, getCatalogueArbitrary, getValueArbitrary, repetitiveText, WORDS } from '../support/arbitraries';
import { startWithCollection } from '../support/testServices';

// The reference implementation shares no code with the app.

const SEARCHED_TYPES = ['text', 'multiline', 'smartChoice', 'url', 'email'];
const RANGE_TYPES = ['number', 'date', 'month', 'year', 'rating'];
const VALUE_TYPES = ['text', 'smartChoice', 'boolean', 'color'];
const HUE_ORDER = ['#FF0000', '#00FF00', '#0000FF', '#808080'];
const collator = new Intl.Collator('en-US', { numeric: true, sensitivity: 'accent' });

const foldText = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const containsWords = (texts, search) =>
  search
    .split(' ')
    .filter(Boolean)
    .every((word) => texts.some((text) => foldText(text ?? '').includes(foldText(word))));

const matchesFilter = (value, { kind, values, min, max, text }) => {
  if (kind === 'empty' || value === null) return kind === 'empty' && value === null;
  if (kind === 'values') return values.some((other) => String(other).toLowerCase() === String(value).toLowerCase());
  if (kind === 'range') return (min === null || value >= min) && (max === null || value <= max);
  return kind === 'filled' || containsWords([value], text);
};

const compareValues = (type, a, b) => {
  if (SEARCHED_TYPES.includes(type)) return collator.compare(a, b);
  if (type === 'color') return HUE_ORDER.indexOf(a) - HUE_ORDER.indexOf(b);
  return type === 'image' ? 0 : Number(a > b) - Number(a < b);
};

const findExpectedIndexes = (fields, rows, { search, filters, sortIndex, direction }) => {
  const sign = direction === 'asc' ? 1 : -1;
  const compareRows = (a, b) => {
    const [valueA, valueB] = [rows[a][sortIndex] ?? null, rows[b][sortIndex] ?? null];
    const order =
      valueA === null || valueB === null
        ? Number(valueA === null) - Number(valueB === null)
        : sign * compareValues(fields[sortIndex].type, valueA, valueB);
    return order || sign * (a - b);
  };
  return [...rows.keys()]
    .filter((index) =>
      containsWords(
        rows[index].filter((value, column) => SEARCHED_TYPES.includes(fields[column].type)),
        search,
      ),
    )
    .filter((index) => filters.every((filter) => matchesFilter(rows[index][filter.fieldIndex], filter)))
    .sort(compareRows);
};

const searchText = fc.constantFrom(...WORDS, 'o', 'b', 'DEN ol', 'example', '"', ':', ',', '{', '*');

const getFilterArbitrary = (field, fieldIndex) => {
  const value = getValueArbitrary(field, repetitiveText);
  const conditions = [
    { kind: fc.constantFrom('filled', 'empty') },
    RANGE_TYPES.includes(field.type) && {
      kind: fc.constant('range'),
      min: fc.option(value, { freq: 2 }),
      max: fc.option(value, { freq: 2 }),
    },
    VALUE_TYPES.includes(field.type) && { kind: fc.constant('values'), values: fc.array(value, { minLength: 1 }) },
    SEARCHED_TYPES.includes(field.type) && { kind: fc.constant('contains'), text: searchText },
  ];
  return fc.oneof(
    ...conditions.filter(Boolean).map((condition) => fc.record({ ...condition, fieldIndex: fc.constant(fieldIndex) })),
  );
};

const getStepArbitrary = ({ fields, rows }) =>
  fc.nat(fields.length - 1).chain((fieldIndex) =>
    fc.record({
      edit: fc.record({
        rowIndex: fc.nat(rows.length - 1),
        fieldIndex: fc.constant(fieldIndex),
        value: fc.option(getValueArbitrary(fields[fieldIndex], repetitiveText)),
      }),
      search: fc.oneof(fc.constant(''), searchText),
      filters: fc.array(fc.oneof(...fields.map(getFilterArbitrary)), { maxLength: 2 }),
      sortIndex: fc.option(fc.nat(fields.length - 1), { freq: 12 }),
      direction: fc.constantFrom('asc', 'desc'),
    }),
  );

const scenario = getCatalogueArbitrary(repetitiveText, 5).chain((catalogue) =>
  fc.tuple(fc.constant(catalogue), fc.array(getStepArbitrary(catalogue), { minLength: 40, maxLength: 40 })),
);

test('search, filters and sort agree with a plain implementation while items are edited', () =>
  checkProperty(scenario, 25, async ([catalogue, steps]) => {
    const rows = catalogue.rows.map((row) => [...row]);
    const { services, collection, fields, itemIds } = await startWithCollection(catalogue.fields, rows);

    for (const { edit, ...query } of steps) {
      if (fields[edit.fieldIndex].type !== 'image') {
        rows[edit.rowIndex][edit.fieldIndex] = edit.value;
        await services.items.saveItem(collection, {
          itemId: itemIds[edit.rowIndex],
          values: { [fields[edit.fieldIndex].id]: edit.value },
        });
      }
      const view = {
        search: query.search,
        filters: query.filters.map((filter) => ({ ...filter, fieldUuid: fields[filter.fieldIndex].uuid })),
        sort: { fieldUuid: fields[query.sortIndex]?.uuid ?? null, direction: query.direction },
      };
      expect(await services.search.findItemIds(collection, view)).toEqual(
        findExpectedIndexes(fields, rows, query).map((index) => itemIds[index]),
      );
    }
  }));
