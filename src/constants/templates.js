import { NAMED_COLORS } from './appearance';

const TITLE = { type: 'text', required: true };
const LISTED = { showInList: true };
const INTEGER = { options: { decimals: 0 } };
// The unit is the device's currency sign.
const MONEY = { type: 'number', isMoney: true };

const NOTES = { key: 'notes', type: 'multiline' };
const PHOTO = { key: 'photo', type: 'image' };
const PRICE_PAID = { key: 'pricePaid', ...MONEY };
const VALUE = { key: 'value', ...MONEY };
const ACQUIRED = { key: 'acquired', type: 'date' };
const CONDITION = { key: 'condition', type: 'smartChoice' };
const LISTED_YEAR = { key: 'year', type: 'year', ...LISTED };
const LISTED_RATING = { key: 'rating', type: 'rating', ...LISTED };

/** Starting structures. A template's key is under `templates.names` in the translations, a field's under `templates.labels`. */
export const TEMPLATES = {
  books: {
    icon: 'book',
    color: NAMED_COLORS.blue,
    fields: [
      { key: 'title', ...TITLE },
      { key: 'author', type: 'smartChoice', ...LISTED },
      { key: 'shelf', type: 'smartChoice' },
      { key: 'cover', type: 'image' },
      LISTED_YEAR,
      { key: 'publisher', type: 'smartChoice' },
      { key: 'genre', type: 'smartChoice' },
      { key: 'isbn', type: 'text' },
      { key: 'read', type: 'boolean' },
      LISTED_RATING,
      NOTES,
    ],
  },
  coins: {
    icon: 'cash',
    color: NAMED_COLORS.brown,
    fields: [
      { key: 'name', ...TITLE },
      { key: 'front', type: 'image' },
      { key: 'back', type: 'image' },
      { key: 'country', type: 'smartChoice', ...LISTED },
      LISTED_YEAR,
      { key: 'mint', type: 'smartChoice' },
      { key: 'grade', type: 'smartChoice', ...LISTED },
      PRICE_PAID,
      VALUE,
      NOTES,
    ],
  },
  stamps: {
    icon: 'mail',
    color: NAMED_COLORS.red,
    fields: [
      { key: 'name', ...TITLE },
      PHOTO,
      { key: 'country', type: 'smartChoice', ...LISTED },
      LISTED_YEAR,
      { key: 'faceValue', type: 'text' },
      { key: 'catalogueNumber', type: 'text' },
      { ...CONDITION, ...LISTED },
      { key: 'album', type: 'smartChoice' },
      VALUE,
      NOTES,
    ],
  },
  records: {
    icon: 'musical-notes',
    color: NAMED_COLORS.pink,
    fields: [
      { key: 'title', ...TITLE },
      { key: 'artist', type: 'smartChoice', ...LISTED },
      { key: 'cover', type: 'image' },
      LISTED_YEAR,
      { key: 'recordLabel', type: 'smartChoice' },
      { key: 'catalogueNumber', type: 'text' },
      { key: 'format', type: 'smartChoice', ...LISTED },
      { key: 'genre', type: 'smartChoice' },
      CONDITION,
      PRICE_PAID,
      NOTES,
    ],
  },
  films: {
    icon: 'film',
    color: NAMED_COLORS.grey,
    fields: [
      { key: 'title', ...TITLE },
      { key: 'director', type: 'smartChoice', ...LISTED },
      { key: 'cover', type: 'image' },
      LISTED_YEAR,
      { key: 'format', type: 'smartChoice' },
      { key: 'genre', type: 'smartChoice' },
      { key: 'minutes', type: 'number', ...INTEGER },
      { key: 'watched', type: 'boolean' },
      LISTED_RATING,
      NOTES,
    ],
  },
  tradingCards: {
    icon: 'id-card',
    color: NAMED_COLORS.orange,
    fields: [
      { key: 'name', ...TITLE },
      PHOTO,
      { key: 'set', type: 'smartChoice', ...LISTED },
      { key: 'cardNumber', type: 'text', ...LISTED },
      { key: 'rarity', type: 'smartChoice', ...LISTED },
      CONDITION,
      { key: 'foil', type: 'boolean' },
      { key: 'quantity', type: 'number', ...INTEGER },
      VALUE,
    ],
  },
  figures: {
    icon: 'happy',
    color: NAMED_COLORS.yellow,
    fields: [
      { key: 'name', ...TITLE },
      PHOTO,
      { key: 'series', type: 'smartChoice', ...LISTED },
      { key: 'maker', type: 'smartChoice', ...LISTED },
      { key: 'scale', type: 'smartChoice' },
      LISTED_YEAR,
      { key: 'boxed', type: 'boolean' },
      CONDITION,
      PRICE_PAID,
      NOTES,
    ],
  },
  plants: {
    icon: 'leaf',
    color: NAMED_COLORS.teal,
    fields: [
      { key: 'name', ...TITLE },
      PHOTO,
      { key: 'species', type: 'text' },
      { key: 'location', type: 'smartChoice', ...LISTED },
      { key: 'light', type: 'smartChoice' },
      { key: 'watering', type: 'smartChoice', ...LISTED },
      ACQUIRED,
      { key: 'lastRepotted', type: 'month' },
      NOTES,
    ],
  },
  vehicles: {
    icon: 'car-sport',
    color: NAMED_COLORS.red,
    fields: [
      { key: 'model', ...TITLE },
      { key: 'make', type: 'smartChoice', ...LISTED },
      PHOTO,
      LISTED_YEAR,
      { key: 'colour', type: 'color' },
      { key: 'registration', type: 'text', ...LISTED },
      { key: 'mileage', type: 'number', ...INTEGER },
      { key: 'nextService', type: 'date' },
      VALUE,
      NOTES,
    ],
  },
  recipes: {
    icon: 'restaurant',
    color: NAMED_COLORS.green,
    fields: [
      { key: 'name', ...TITLE },
      PHOTO,
      { key: 'course', type: 'smartChoice', ...LISTED },
      { key: 'minutes', type: 'number', ...INTEGER },
      { key: 'servings', type: 'number', ...INTEGER },
      { key: 'ingredients', type: 'multiline' },
      { key: 'method', type: 'multiline' },
      LISTED_RATING,
      { key: 'source', type: 'url' },
    ],
  },
  wine: {
    icon: 'wine',
    color: NAMED_COLORS.purple,
    fields: [
      { key: 'name', ...TITLE },
      { key: 'producer', type: 'smartChoice', ...LISTED },
      PHOTO,
      { key: 'vintage', type: 'year', ...LISTED },
      { key: 'region', type: 'smartChoice' },
      { key: 'grape', type: 'smartChoice' },
      { key: 'bottles', type: 'number', ...INTEGER },
      { key: 'drinkBy', type: 'year' },
      PRICE_PAID,
      LISTED_RATING,
      NOTES,
    ],
  },
  antiques: {
    icon: 'hourglass',
    color: NAMED_COLORS.brown,
    fields: [
      { key: 'name', ...TITLE },
      PHOTO,
      { key: 'maker', type: 'smartChoice', ...LISTED },
      { key: 'period', type: 'smartChoice', ...LISTED },
      { key: 'material', type: 'smartChoice' },
      { key: 'dimensions', type: 'text' },
      CONDITION,
      ACQUIRED,
      PRICE_PAID,
      { ...VALUE, ...LISTED },
      { key: 'provenance', type: 'multiline' },
    ],
  },
};
