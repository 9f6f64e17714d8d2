import { CatalogueError } from '@jurat/domain/errors';
import { Router } from 'express';
import { requireMembership, type FakeState } from './fakeState';

const ASSISTANT_PATHS = ['/ai/draft', '/ai/restructure', '/ai/rephrase'];

export interface FakeAssistant {
  /** `timeout` leaves each request unanswered until the client aborts it. */
  mode: 'success' | 'failure' | 'timeout';
  suggestion: string;
  /** Every authenticated request, oldest first. */
  requests: { path: string; body: unknown }[];
}

export function createFakeAssistant(): FakeAssistant {
  return { mode: 'success', suggestion: 'I attended the property.', requests: [] };
}

export function createAssistantRoutes(state: FakeState, assistant: FakeAssistant): Router {
  const router = Router();

  router.post(ASSISTANT_PATHS, (request, response) => {
    requireMembership(state, request);
    assistant.requests.push({ path: request.path, body: request.body });
    if (assistant.mode === 'failure') {
      throw new CatalogueError('internal_error');
    }
    if (assistant.mode === 'success') {
      response.json({ suggestion: assistant.suggestion });
    }
  });

  return router;
}
