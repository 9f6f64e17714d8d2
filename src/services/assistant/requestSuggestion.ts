import { ASSISTANT_TIMEOUT_MS } from '@jurat/domain/api/assistant';
import {
  prepareAssistantRequest,
  type AssistantInput,
  type PreparedRequest,
} from '@jurat/domain/assistant/prepareAssistantRequest';
import { reviewSuggestion, type SuggestionReview } from '@jurat/domain/assistant/reviewSuggestion';
import { fetchSuggestion } from '../../api/assistantApi';
import { NetworkError } from '../../api/errors';
import type { Session } from '../session/session';

export type ReviewedSuggestion = PreparedRequest & SuggestionReview;

async function fetchReviewedSuggestion(
  { api, syncEngine }: Session,
  input: AssistantInput,
  signal: AbortSignal,
): Promise<ReviewedSuggestion> {
  const prepared = prepareAssistantRequest(input);
  // The server audits the request against the case, so it must have received the case.
  if (input.caseRow.reference === null) {
    await syncEngine.runSync();
  }
  const { suggestion } = await fetchSuggestion(api, prepared.action, prepared.request, signal);
  return { ...prepared, ...reviewSuggestion(prepared, suggestion) };
}

/** Sends the redacted request. `ASSISTANT_TIMEOUT_MS` also covers a sync and a token refresh. */
export function requestSuggestion(
  session: Session,
  input: AssistantInput,
  signal: AbortSignal,
): Promise<ReviewedSuggestion> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new NetworkError('request_timeout')),
      ASSISTANT_TIMEOUT_MS,
    );
    fetchReviewedSuggestion(session, input, signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
