import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { selectItems } from '../db/items';
import { selectItemIdsByTitle, selectValueGroupsByPrefix } from '../db/valueGroups';
import { countMatchingItems, selectViewItemIds } from '../db/viewQuery';
import { getFieldType } from '../fieldTypes';
import { findTitleField, getListFields } from '../fieldTypes/fieldRoles';
import { createJob } from '../utils/job';
import { cleanText, foldCase, foldForSearch, foldTitle, splitSearchWords } from '../utils/text';
import { DEFAULT_VIEW, setFilter } from './views/viewModel';

const SUGGESTION_COUNT = 8;
// SQLite orders ties by code point, so the collator gets more candidates than are shown.
const TIE_CANDIDATE_COUNT = 50;
const HITS_PER_COLLECTION = 5;
const EXCERPT_WORD_COUNT = 16;
const MAX_EXCERPT_LEAD_LENGTH = 14;
const MAX_SIMILAR_ITEM_COUNT = 3;

/** The part of `text` from shortly before its first match, so that the match shows on one line. */
const buildExcerpt = (text, words) => {
  const tokens = text.split(/\s+/);
  const matchIndex = tokens.findIndex((token) => words.some((word) => foldForSearch(token).includes(word)));
  const isNearStart = tokens.slice(0, matchIndex).join(' ').length <= MAX_EXCERPT_LEAD_LENGTH;
  const startIndex = isNearStart ? 0 : matchIndex - 1;
  return (startIndex ? '…' : '') + tokens.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(' ');
};

/** Returns `{ field, excerpt }` for the value with most of the `words` that the title lacks. Null when it lacks none. */
const findMatch = (item, fields, words) => {
  const filterWords = (field, candidates) => {
    const text = foldForSearch(item.values[field?.id] ?? '');
    return candidates.filter((word) => text.includes(word));
  };
  const titleWords = filterWords(findTitleField(fields), words);
  const otherWords = words.filter((word) => !titleWords.includes(word));
  if (!otherWords.length) return null;
  const field = maxBy(fields, (candidate) => filterWords(candidate, otherWords).length);
  return { field, excerpt: buildExcerpt(item.values[field.id] ?? '', otherWords) };
};

/** Every function takes an optional abort `signal`, so that a superseded query is dropped before it reaches SQLite. */
export const createSearchService = ({ database, getLocalization }) => {
  const findItemIds = (collection, view, { signal, job = createJob() } = {}) =>
    database.runExclusive((db) => selectViewItemIds(db, collection, view, getLocalization(), job), signal);

  const countItems = (collection, view, signal) =>
    database.runExclusive((db) => countMatchingItems(db, collection, view), signal);

  /**
   * When a word of the search is a year, returns `{ field, filter, count, criteria }` for each field with items in that
   * year. `criteria` is the view's search and filters, with that word replaced by `filter`.
   */
  const suggestYearFilters = async (collection, view, signal) => {
    const words = view.search.trim().split(/\s+/);
    const yearWord = words.find((word) => /^[12]\d{3}$/.test(word));
    const offers = [];
    for (const field of collection.fields.filter((candidate) => yearWord && getFieldType(candidate).getYearRange)) {
      const filter = { fieldUuid: field.uuid, kind: 'range', ...getFieldType(field).getYearRange(Number(yearWord)) };
      const criteria = {
        search: words.filter((word) => word !== yearWord).join(' '),
        filters: setFilter(view.filters, filter),
      };
      const count = await countItems(collection, criteria, signal);
      if (count) offers.push({ field, filter, count, criteria });
    }
    return offers;
  };

  const searchCollection = async (collection, search, signal) => {
    const itemIds = await findItemIds(collection, { ...DEFAULT_VIEW, search }, { signal });
    const searchableFields = collection.fields.filter((field) => getFieldType(field).isSearchable);
    const fields = uniq([...getListFields(collection.fields).rowFields, ...searchableFields]);
    const items = await database.runExclusive(
      (db) => selectItems(db, itemIds.slice(0, HITS_PER_COLLECTION), fields),
      signal,
    );
    const hits = items.map((item) => ({ item, match: findMatch(item, searchableFields, splitSearchWords(search)) }));
    const yearOffers = itemIds.length ? [] : await suggestYearFilters(collection, { ...DEFAULT_VIEW, search }, signal);
    return { collection, count: itemIds.length, hits, yearOffers };
  };

  /** Returns `{ value, count }` for the values that start with `prefix`, most frequent first, ties alphabetically. */
  const listValueCounts = async (field, prefix, limit, signal) => {
    const keyPrefix = foldCase(cleanText(prefix));
    const groups = await database.runExclusive(
      (db) => selectValueGroupsByPrefix(db, field, keyPrefix, limit + TIE_CANDIDATE_COUNT),
      signal,
    );
    const { compareText } = getLocalization();
    return groups.sort((a, b) => b.count - a.count || compareText(String(a.value), String(b.value))).slice(0, limit);
  };

  return {
    findItemIds,
    countItems,
    listValueCounts,
    suggestYearFilters,

    suggestValues: (field, prefix, signal) => listValueCounts(field, prefix, SUGGESTION_COUNT, signal),

    /** Returns `{ collection, count, hits, yearOffers }` for each of `collections` that has a match. */
    searchAllCollections: async (collections, search, signal) => {
      const results = [];
      for (const collection of collections) results.push(await searchCollection(collection, search, signal));
      return results.filter(({ count, yearOffers }) => count > 0 || yearOffers.length > 0);
    },

    /** Items other than `excludedItemId` whose title equals `title` apart from case, accents and punctuation. */
    findSimilarItems: (collection, title, excludedItemId, signal) =>
      database.runExclusive(async (db) => {
        const cleanTitle = cleanText(title);
        if (!foldTitle(cleanTitle)) return [];
        const itemIds = await selectItemIdsByTitle(db, findTitleField(collection.fields), cleanTitle);
        const otherIds = itemIds.filter((id) => id !== excludedItemId).slice(0, MAX_SIMILAR_ITEM_COUNT);
        return selectItems(db, otherIds, getListFields(collection.fields).rowFields);
      }, signal),
  };
};
