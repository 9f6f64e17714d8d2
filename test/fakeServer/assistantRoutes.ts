import { ASSISTANT_ACTIONS, ASSISTANT_REQUEST_SCHEMAS } from '@jurat/domain/api/assistant';
import { CatalogueError } from '@jurat/domain/errors';
import { Router } from 'express';
import { parseInput } from '../../server/src/routes/parseInput';
import { requireMembership, type FakeState } from './fakeState';

interface FakeAssistant {
  /** `timeout` leaves each request unanswered until the client aborts it. */
  mode: 'success' | 'failure' | 'timeout';
  suggestion: string;
  /** Every valid request, oldest first. */
  requests: { path: string; body: unknown }[];
}

export function createFakeAssistant(): FakeAssistant {
  return { mode: 'success', suggestion: 'I attended the property.', requests: [] };
}

export function createAssistantRoutes(state: FakeState, assistant: FakeAssistant): Router {
  const router = Router();

  for (const action of ASSISTANT_ACTIONS) {
    router.post(`/ai/${action}`, (request, response) => {
      requireMembership(state, request);
      parseInput(ASSISTANT_REQUEST_SCHEMAS[action], request.body);
      assistant.requests.push({ path: request.path, body: request.body });
      if (assistant.mode === 'failure') {
        throw new CatalogueError('assistant_unavailable');
      }
      if (assistant.mode === 'success') {
        response.json({ suggestion: assistant.suggestion });
      }
    });
  }

  return router;
}
