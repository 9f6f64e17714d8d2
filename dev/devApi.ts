// What the preview and the development API agree on.

/** Vite forwards this path to the API, so that the server needs no CORS headers. */
export const API_PROXY_PATH = '/api';

/** A request with this header is served with an assistant model that times out. */
export const ASSISTANT_TIMEOUT_HEADER = 'X-Dev-Assistant-Timeout';

export const DEV_STATUS_PATH = '/dev/status';

export interface DevStatus {
  isAssistantRuleBased: boolean;
}
