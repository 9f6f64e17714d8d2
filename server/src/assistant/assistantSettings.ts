import { z } from 'zod';
import type { AssistantModel } from './assistantModel';
import { createOpenAiCompatibleModel } from './createOpenAiCompatibleModel';

export const assistantSettingsSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
});

/** Returns `null` if no setting is given: there is no default provider. */
export function createConfiguredModel(
  settings: z.output<typeof assistantSettingsSchema>,
): AssistantModel | null {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = settings;
  if (baseUrl && model) {
    return createOpenAiCompatibleModel({ baseUrl, model, apiKey });
  }
  if (baseUrl || model) {
    throw new Error('Invalid configuration. AI_BASE_URL and AI_MODEL must be set together');
  }
  return null;
}
