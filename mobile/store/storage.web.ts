import tabStorage from 'redux-persist/lib/storage/session';

// A browser has no keychain, so the token lasts as long as the tab, and so does its owner's data.
export const secretStorage = tabStorage;
export const personalStorage = tabStorage;
