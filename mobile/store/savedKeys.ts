export const KEY_PREFIX = 'halbeej.';
export const TOKEN_KEY = `${KEY_PREFIX}token`;

/**
 * All that the app saves beside the token, with the version of each key's shape. Raise a version
 * when its shape changes, or that of a reply in it. The three shelves (catalogue, cart, personal)
 * then start empty. Every other key is kept, so give it a `migrate` made with `createMigrate`.
 */
export const savedVersions = {
  language: 1,
  connection: 1,
  push: 1,
  session: 1,
  attempts: 1,
  recentSearches: 1,
  catalogue: 1,
  cart: 1,
  personal: 1,
};
