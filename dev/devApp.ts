import { once } from 'node:events';
import express, { type Express } from 'express';
import { createApp } from '../server/src/app';
import type { Configuration } from '../server/src/configuration';
import type { AppDependencies } from '../server/src/dependencies';
import { createDependencies } from '../server/src/startup';
import { createRuleBasedModel } from './assistant/createRuleBasedModel';
import { ASSISTANT_TIMEOUT_HEADER, DEV_STATUS_PATH, type DevStatus } from './devApi';

/** A model that never replies, and a short timeout so that nobody waits for the real one. */
const TIMING_OUT_ASSISTANT: Partial<AppDependencies> = {
  modelTimeoutMs: 5000,
  assistantModel: {
    async generateSuggestion(_task, signal) {
      await once(signal, 'abort');
      throw signal.reason;
    },
  },
};

/** The production dependencies, with no limit on firms. */
export async function createDevDependencies(
  configuration: Configuration,
): Promise<AppDependencies> {
  return { ...(await createDependencies(configuration)), maxFirmCount: Infinity };
}

/** The real API, with the rule-based model if none is configured and the panel's controls. */
export function createDevApp(dependencies: AppDependencies): Express {
  const status: DevStatus = { isAssistantRuleBased: !dependencies.assistantModel };
  const assistantModel = dependencies.assistantModel ?? createRuleBasedModel();
  const defaultApp = createApp({ ...dependencies, assistantModel });
  const timingOutApp = createApp({ ...dependencies, ...TIMING_OUT_ASSISTANT });

  const app = express();
  app.get(DEV_STATUS_PATH, (_request, response) => {
    response.json(status);
  });
  app.use((request, response) => {
    const selectedApp = request.get(ASSISTANT_TIMEOUT_HEADER) ? timingOutApp : defaultApp;
    selectedApp(request, response);
  });
  return app;
}
