import { foldForSearch } from '../../utils/text';

// Folded header words in English, German, French and Spanish.
const HINT_WORDS = {
  identifier:
    'id uuid isbn issn ean upc gtin asin barcode sku code codigo zip postcode plz phone telefon serial ref reference referencia catalog catalogue katalognummer artikelnummer seriennummer issue ausgabe version dewey number nummer numero no nr #',
  quantity:
    'count quantity qty pages page price cost value amount total weight length width height size pieces parts minutes mileage copies paid votes stock anzahl menge seiten preis wert gewicht teile prix valeur quantite poids precio valor cantidad paginas peso',
  year: 'year yr vintage released published issued minted built date jahr jahrgang baujahr erschienen erscheinungsjahr annee millesime ano anada',
  date: 'date datum fecha day added bought acquired purchased gekauft kaufdatum',
  month: 'month monat mois mes',
  rating:
    'rating rated stars star score grade note bewertung sterne etoiles evaluation valoracion puntuacion estrellas nota calificacion',
  flag: 'is has own owned want wanted wishlist trade lent signed read watched seen favorite favourite foil sealed boxed complete certified sold gelesen lu leido ?',
  notes:
    'notes comment comments description review summary plot remarks notiz notizen bemerkung bemerkungen beschreibung kommentar commentaire commentaires notas comentarios descripcion',
  title: 'title titel titre titulo',
  name: 'name nom nombre bezeichnung item album object artikel objet objeto',
  // Whose name it is, when it is not the item's.
  owner:
    'author artist publisher producer store shop seller folder binder list user file last sort original series set edition label collection location country land pays pais interpret kunstler artiste artista autor auteur verlag editeur',
};

const HINT_SETS = Object.entries(HINT_WORDS).map(([hint, words]) => [hint, new Set(words.split(' '))]);

/** Splits "PurchaseDate", "purchase_date" and "ISBN13" into folded words. */
export const splitHeaderWords = (header) =>
  foldForSearch(header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{L}+|[#?]/gu) ?? [];

const isHintWord = (word) => HINT_SETS.some(([, hintWords]) => hintWords.has(word));

/** True for a text such as "Price", which is one known header word. */
export const isHeaderWord = (text) => isHintWord(foldForSearch(text.trim()));

/** True for a short text such as "Price paid", which has a known header word. */
export const hasHeaderWord = (text) => {
  const words = splitHeaderWords(text);
  return words.length <= 3 && words.some(isHintWord);
};

/** Returns an object with a boolean for each key of HINT_WORDS. */
export const readHeaderHints = (header) => {
  const words = splitHeaderWords(header);
  const hints = Object.fromEntries(
    HINT_SETS.map(([hint, hintWords]) => [hint, words.some((word) => hintWords.has(word))]),
  );
  // "Number of pages" and "Catalogue value" are amounts.
  const isQuantity = hints.quantity || (hints.identifier && (words[1] === 'of' || words.includes('owned')));
  return { ...hints, quantity: isQuantity, identifier: (hints.identifier || /\w{4}id$/i.test(header)) && !isQuantity };
};
