/** Tests membership in a JSON array bound to one parameter, so a list of any length costs one statement. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** The stored value of an item_values row. */
export const VALUE_CONTENT = 'coalesce(text, num, bool)';

/** Appended to a prefix, gives the upper bound of the strings that start with it. */
export const MAX_CODE_POINT = '\u{10FFFF}';
