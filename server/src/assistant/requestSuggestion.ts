import type { AssistantAction, AssistantRequest } from '@jurat/domain/api/assistant';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import type { AppDependencies } from '../dependencies';
import { appendAuditEntry } from '../services/auditChain';
import { getVisibleCase } from '../services/authorization';
import { runMemberTransaction } from '../services/firmTransaction';
import { AssistantModelError } from './assistantModel';

/** Shorter than the app's `ASSISTANT_TIMEOUT_MS`, so that the app receives the error. */
export const MODEL_TIMEOUT_MS = 28_000;

/** Audits the request before the model sees it, so that a failed call is also on record. */
export async function requestSuggestion(
  dependencies: AppDependencies,
  member: Member,
  action: AssistantAction,
  { caseId, ...promptContext }: AssistantRequest,
  signal: AbortSignal,
): Promise<string> {
  const { assistantModel, logger } = dependencies;
  if (!assistantModel) {
    throw new CatalogueError('assistant_not_configured');
  }

  const { language } = await runMemberTransaction(dependencies, member, async transaction => {
    if (caseId) {
      await getVisibleCase(transaction.client, transaction.actor, caseId);
    }
    await appendAuditEntry(
      transaction,
      member.id,
      { action: 'assistant.requested', assistantAction: action },
      { caseId },
    );
    return transaction.firm;
  });

  try {
    signal.throwIfAborted();
    const output = await assistantModel.generateSuggestion(
      { action, language, promptContext },
      signal,
    );
    const suggestion = removeUnsupportedCharacters(output).trim();
    if (suggestion === '') {
      throw new AssistantModelError('EMPTY_OUTPUT');
    }
    return suggestion;
  } catch (error) {
    logger.warn({ err: error, isAborted: signal.aborted }, 'The assistant model failed');
    throw new CatalogueError('assistant_unavailable');
  }
}
