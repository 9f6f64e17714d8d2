import type { AssistantAction, PromptContext } from '@jurat/domain/api/assistant';
import type { Language } from '@jurat/domain/model/firm';

export interface AssistantTask {
  action: AssistantAction;
  language: Language;
  promptContext: PromptContext;
}

export interface AssistantModel {
  /** Resolves with the complete suggestion. Rejects on any failure and when `signal` aborts. */
  generateSuggestion(task: AssistantTask, signal: AbortSignal): Promise<string>;
}

/** A failure whose message holds no text from the case or the provider, and so may be logged. */
export class AssistantModelError extends Error {
  override name = 'AssistantModelError';
}
