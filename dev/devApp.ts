import express, { type Express } from 'express';
import { createApp } from '../server/src/app';
import type { Configuration } from '../server/src/configuration';
import type { AppDependencies } from '../server/src/dependencies';
import { createDependencies } from '../server/src/startup';
import { DEV_STATUS_PATH, type DevStatus } from './devApi';

/** The production dependencies, with no limit on firms. */
export async function createDevDependencies(
  configuration: Configuration,
): Promise<AppDependencies> {
  return { ...(await createDependencies(configuration)), maxFirmCount: Infinity };
}

export function createDevApp(dependencies: AppDependencies): Express {
  const status: DevStatus = { isAssistantRuleBased: true };
  const app = express();
  app.get(DEV_STATUS_PATH, (_request, response) => {
    response.json(status);
  });
  app.use(createApp(dependencies));
  return app;
}
