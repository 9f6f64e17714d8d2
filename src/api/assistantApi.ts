import {
  ASSISTANT_TIMEOUT_MS,
  type AssistantAction,
  type AssistantRequest,
  type AssistantResponse,
} from '@jurat/domain/api/assistant';
import type { ApiClient } from './apiClient';

export function fetchSuggestion(
  api: ApiClient,
  action: AssistantAction,
  request: AssistantRequest,
  signal: AbortSignal,
): Promise<AssistantResponse> {
  return api.sendRequest({
    method: 'POST',
    url: `/ai/${action}`,
    data: request,
    timeout: ASSISTANT_TIMEOUT_MS,
    signal,
  });
}
