import type { SqlExecutor } from '../platform/sqlite';

export async function loadPreferences<Values>(database: SqlExecutor): Promise<Partial<Values>> {
  const [row] = await database.execute<{ valuesJson: string }>(
    'SELECT json_group_object(key, json(value_json)) AS valuesJson FROM preferences',
  );
  return JSON.parse(row?.valuesJson ?? '{}');
}

export async function upsertPreferences(database: SqlExecutor, values: object): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO preferences (key, value_json)
     SELECT value ->> 0, value -> 1 FROM json_each(?)`,
    [JSON.stringify(Object.entries(values))],
  );
}
