import { CREATE_STORE } from './001_createStore';

/** One SQL statement per element, because the phone's driver runs only a string's first. */
export type Migration = string[];

/** A released migration never changes; add a new one at the end. */
export const STORE_MIGRATIONS: Migration[] = [CREATE_STORE];

export const DEVICE_MIGRATIONS: Migration[] = [
  ['CREATE TABLE preferences (key TEXT PRIMARY KEY, value_json TEXT NOT NULL)'],
];
