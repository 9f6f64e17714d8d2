import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createTestDatabase } from '../../test/helpers/databaseServer';

const childProcesses = [];
let database;
let mediaDirectory;

beforeAll(async () => {
  database = await createTestDatabase('template0');
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'jurat-media-'));
});

afterAll(async () => {
  childProcesses.forEach(child => child.kill());
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

function spawnServer(databaseUrl) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts')], {
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PORT: '0' },
  });
  childProcesses.push(child);
  return child;
}

async function getHealthStatus(child) {
  const { address } = await Readable.from(createInterface(child.stdout))
    .map(line => JSON.parse(line))
    .find(logEntry => logEntry.msg === 'Server listening');
  return (await fetch(`http://127.0.0.1:${address.port}/health`)).status;
}

it('starts two instances together on an empty database', async () => {
  const instances = [spawnServer(database.url), spawnServer(database.url)];

  expect(await Promise.all(instances.map(getHealthStatus))).toEqual([200, 200]);
});

it('exits with the name of a missing variable', async () => {
  const child = spawnServer('');

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(errorOutput).toContain('DATABASE_URL: is required');
  expect(exitCode).toBe(1);
});
