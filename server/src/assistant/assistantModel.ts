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

/** `code` is logged, so it never holds text from the case or the provider. */
export class AssistantModelError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The assistant model failed: ${code}`);
    this.name = 'AssistantModelError';
    this.code = code;
  }
}
