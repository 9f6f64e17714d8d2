import {
  ASSISTANT_ACTIONS,
  ASSISTANT_REQUEST_SCHEMAS,
  exceedsRequestLimit,
  type AssistantRequest,
  type AssistantResponse,
} from '@jurat/domain/api/assistant';
import { CatalogueError } from '@jurat/domain/errors';
import { Router, type Response } from 'express';
import { requestSuggestion } from '../assistant/requestSuggestion';
import type { AppDependencies } from '../dependencies';
import { getMember } from '../middleware/authentication';
import { createRateLimiter } from '../services/rateLimiter';
import { parseInput } from './parseInput';

/** Returns a signal that aborts when the client disconnects or after `timeoutMs`. */
function createAbortSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.on('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function createAssistantRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const rateLimiter = createRateLimiter(dependencies, 'assistantRequestsPerMember');

  for (const action of ASSISTANT_ACTIONS) {
    router.post(`/ai/${action}`, async (request, response) => {
      const member = getMember(request);
      const body = parseInput<AssistantRequest>(ASSISTANT_REQUEST_SCHEMAS[action], request.body);
      if (exceedsRequestLimit(body)) {
        throw new CatalogueError('assistant_request_too_large');
      }
      const signal = createAbortSignal(response, dependencies.modelTimeoutMs);
      await rateLimiter.countAttempt([member.id]);
      const suggestion = await requestSuggestion(dependencies, member, action, body, signal);
      response.json({ suggestion } satisfies AssistantResponse);
    });
  }

  return router;
}
