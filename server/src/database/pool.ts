import {
  Pool,
  TypeOverrides,
  types,
  type QueryConfig,
  type QueryResult,
  type QueryResultRow,
} from 'pg';
import type { Logger } from 'pino';

/** The pool, or the client of a transaction. */
export interface Queryable {
  query<Row extends QueryResultRow>(
    query: string | QueryConfig,
    values?: unknown[],
  ): Promise<QueryResult<Row>>;
}

const CONNECTION_TIMEOUT_MS = 15_000;
/** Releases a firm's lock when the instance that holds it has become unreachable. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The default `random_page_cost` assumes spinning disks, and scans a table to find 500 ids. */
const SESSION_SETTINGS = "SET TimeZone = 'UTC'; SET DateStyle = ISO; SET random_page_cost = 1.1";

/**
 * Converts "2027-01-08 09:30:00.5+00" to "2027-01-08T09:30:00.500Z". A full pull converts some
 * 100,000 of these, and going through `Date` is several times slower.
 */
function convertToIsoTimestamp(utcText: string): string {
  const milliseconds = utcText.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3);
  return `${utcText.slice(0, 10)}T${utcText.slice(11, 19)}.${milliseconds}Z`;
}

/** Reads columns as the domain's row types hold them: dates as strings and `bigint` as a number. */
function createTypeParsers(): TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parsers = new TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, convertToIsoTimestamp);
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    onConnect: client => client.query(SESSION_SETTINGS),
    // Concurrent queries on one connection are sent at once, and run in the order of the calls.
    pipeline: true,
    types: createTypeParsers(),
  });
  // A lost connection emits 'error' on the pool while idle, and on the client while checked out.
  // Without a listener either would end the process. The pool replaces the connection itself.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', client => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** Returns the row of a query that always has one. */
export function getOnlyRow<Row extends QueryResultRow>({ rows, command }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) {
    throw new Error(`${command} returned no row; expected exactly one`);
  }
  return row;
}
