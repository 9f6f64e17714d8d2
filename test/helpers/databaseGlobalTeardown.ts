import { dropDatabases, getTemplateName } from './databaseServer';

/** Drops this run's template, and any database that a failed test left. */
export default function dropTestDatabases(): Promise<void> {
  return dropDatabases(getTemplateName());
}
