import { HumanMessage, SystemMessage } from '@langchain/core/messages';
import { ChatOpenAICompletions } from '@langchain/openai';
import { AssistantModelError, type AssistantModel } from './assistantModel';
import { buildSystemPrompt } from './prompts';

interface AssistantEndpoint {
  /** The URL to which `/chat/completions` is appended. */
  baseUrl: string;
  model: string;
  /** Absent for a self-hosted endpoint that needs none. */
  apiKey?: string;
}

/** Each makes LangChain upload or print prompts, and no option of the model overrides them. */
const TRACING_VARIABLES = [
  'LANGCHAIN_TRACING',
  'LANGCHAIN_TRACING_V2',
  'LANGCHAIN_VERBOSE',
  'LANGSMITH_TRACING',
  'LANGSMITH_TRACING_V2',
];

/** A provider's error can quote the prompt, so only its class name and HTTP status are kept. */
function throwSanitizedError(error: Error & { status?: number }): never {
  throw new AssistantModelError(error.status ? `HTTP_${error.status}` : error.constructor.name);
}

/** Removes the reasoning block and the code fence that some models put around their answer. */
function unwrapAnswer(output: string): string {
  return output
    .replace(/^\s*<think>.*?(?:<\/think>|$)/s, '')
    .replace(/^\s*```\w*\n(.*)```\s*$/s, '$1')
    .trim();
}

export function createOpenAiCompatibleModel(endpoint: AssistantEndpoint): AssistantModel {
  TRACING_VARIABLES.forEach(name => delete process.env[name]);

  // `ChatOpenAI` wraps this class, but switches to OpenAI's own Responses API for some model names.
  const chatModel = new ChatOpenAICompletions({
    model: endpoint.model,
    // The client requires a key, and would otherwise send the value of OPENAI_API_KEY.
    apiKey: endpoint.apiKey || 'none',
    maxRetries: 0,
    // A streamed call downloads a tokenizer to estimate its usage.
    streaming: false,
    configuration: {
      baseURL: endpoint.baseUrl,
      logLevel: 'off',
      fetchOptions: { redirect: 'error' },
    },
  });

  return {
    async generateSuggestion({ action, language, promptContext }, signal) {
      const messages = [
        new SystemMessage(buildSystemPrompt(action, promptContext.caseType, language)),
        new HumanMessage(JSON.stringify(promptContext)),
      ];
      const reply = await chatModel.invoke(messages, { signal }).catch(throwSanitizedError);
      if (reply.response_metadata.finish_reason !== 'stop') {
        throw new AssistantModelError('INCOMPLETE_OUTPUT');
      }
      return unwrapAnswer(reply.text);
    },
  };
}
