import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { readConfiguration } from '../server/src/configuration';
import { startMaintenance } from '../server/src/maintenance';
import { prepareDevDatabase } from './database';
import { seedDemoFirm } from './demo/seedDemoFirm';
import { createDevApp, createDevDependencies } from './devApp';

const ENV_FILE_PATH = path.resolve(__dirname, '../.env');
const DEFAULT_MEDIA_DIRECTORY = path.resolve(__dirname, '../.data/media');

/** Prepares the database and the demo firm, then returns the URL that the API listens on. */
export async function startDevApi(): Promise<string> {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const configuration = readConfiguration({
    ...process.env,
    DATABASE_URL: await prepareDevDatabase(),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY || DEFAULT_MEDIA_DIRECTORY,
  });
  const dependencies = await createDevDependencies(configuration);
  await seedDemoFirm(dependencies);

  const server = createDevApp(dependencies).listen(configuration.PORT);
  await once(server, 'listening');
  server.on('close', startMaintenance(dependencies));
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
