import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { Router } from 'express';
import { API_PROXY_PATH } from '../../../dev/devApi';
import { createDevApp, createDevDependencies } from '../../../dev/devApp';
import { seedDemoFirm } from '../../../dev/demo/seedDemoFirm';
import { exitWithError } from '../../../dev/exitWithError';
import { readConfiguration } from '../../../server/src/configuration';
import createTemplateDatabase from '../../helpers/databaseGlobalSetup';
import dropTestDatabases from '../../helpers/databaseGlobalTeardown';
import { createTestDatabase } from '../../helpers/databaseServer';
import { startLoopbackServer } from '../../helpers/loopbackServer';
import { TEST_RATE_LIMITS } from '../../helpers/startTestServer';
import { SEED_DEMO_FIRM_PATH } from './urls';

// Serves a fresh build of the preview and the real API on one ephemeral port, until a signal.

async function buildPreview(outputDirectory: string): Promise<void> {
  const { build } = await import('vite');
  await build({
    configFile: path.resolve(__dirname, '../../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
}

async function createApiRouter(mediaDirectory: string): Promise<Router> {
  const database = await createTestDatabase();
  const dependencies = await createDevDependencies(
    readConfiguration({
      DATABASE_URL: database.url,
      LOG_LEVEL: 'error',
      MEDIA_DIRECTORY: mediaDirectory,
    }),
  );
  let seeding: Promise<void> | undefined;

  const router = Router();
  router.post(SEED_DEMO_FIRM_PATH, async (_request, response) => {
    seeding ??= seedDemoFirm(dependencies);
    await seeding;
    response.json({});
  });
  router.use(createDevApp({ ...dependencies, rateLimits: TEST_RATE_LIMITS }));
  return router;
}

async function startServer(temporaryDirectory: string): Promise<void> {
  const previewDirectory = path.join(temporaryDirectory, 'preview');
  await buildPreview(previewDirectory);

  const app = express();
  app.use(API_PROXY_PATH, await createApiRouter(path.join(temporaryDirectory, 'media')));
  app.use(express.static(previewDirectory));
  const server = await startLoopbackServer(app);
  console.log(`E2E_BASE_URL=${server.url}`);
}

async function main(): Promise<void> {
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await createTemplateDatabase();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'jurat-e2e-'));
  try {
    await startServer(temporaryDirectory);
    await stopSignal;
  } finally {
    await dropTestDatabases();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

main().then(() => process.exit(), exitWithError);
