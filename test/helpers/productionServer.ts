import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { createTestDatabase, type TestDatabase } from './databaseServer';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export const runCommand = promisify(execFile);

type Variables = Record<string, string>;

/** Builds into a new directory, under server/ so that the build finds its packages. */
async function buildServer(): Promise<string> {
  const distDirectory = path.join(SERVER_DIRECTORY, 'dist');
  await mkdir(distDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(distDirectory, 'test-'));
  await runCommand(process.execPath, [path.join(SERVER_DIRECTORY, 'build.mjs'), outputDirectory]);
  return outputDirectory;
}

function spawnNode(nodeArguments: string[], variables: Variables) {
  // Only PostgreSQL's credentials are inherited: a developer's other settings must not apply.
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name));
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...Object.fromEntries(inherited), ...variables },
  });
  const outputLines: string[] = [];
  const output = createInterface(child.stdout).on('line', line => outputLines.push(line));
  const exit = Promise.all([text(child.stderr), once(child, 'close')]).then(
    ([errorOutput, [exitCode]]) => ({ exitCode, outputLines, errorOutput }),
  );

  /** Resolves with the first log entry whose `msg` is `message`, or rejects if the process exits. */
  async function waitForLogEntry(message: string) {
    const findEntry = () =>
      outputLines.map(line => JSON.parse(line)).find(({ msg }) => msg === message);
    while (!findEntry()) {
      await Promise.race([
        once(output, 'line'),
        exit.then(({ errorOutput }) => Promise.reject(new Error(`Process exited: ${errorOutput}`))),
      ]);
    }
    return findEntry();
  }

  return { child, exit, waitForLogEntry };
}

/** Builds the server for the enclosing tests, gives it an empty database, and ends its processes. */
export function setUpProductionBuild() {
  const children: ChildProcess[] = [];
  let outputDirectory: string;
  let database: TestDatabase;

  beforeAll(async () => {
    outputDirectory = await buildServer();
    database = await createTestDatabase('template0');
  });
  afterEach(() => children.splice(0).forEach(child => child.kill('SIGKILL')));
  afterAll(async () => {
    await database.drop();
    await rm(outputDirectory, { recursive: true });
  });

  function getPath(fileName: string): string {
    return path.join(outputDirectory, fileName);
  }

  function spawnEntryPoint(nodeArguments: string[], variables: Variables = {}) {
    const spawned = spawnNode(nodeArguments, {
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: getPath('media'),
      LISTEN_ADDRESS: '127.0.0.1',
      PORT: '0',
      ...variables,
    });
    children.push(spawned.child);
    return spawned;
  }

  function spawnServer(variables: Variables) {
    return spawnEntryPoint([getPath('main.js')], variables);
  }

  /** Resolves once the server accepts connections. */
  async function startServer(variables: Variables) {
    const spawned = spawnServer(variables);
    const { address } = await spawned.waitForLogEntry('Server listening');
    return { ...spawned, port: address.port };
  }

  function runAdminCommand(...commandArguments: string[]) {
    return spawnEntryPoint([getPath('admin.js'), ...commandArguments]).exit;
  }

  return { getPath, getDatabaseUrl: () => database.url, spawnServer, startServer, runAdminCommand };
}
