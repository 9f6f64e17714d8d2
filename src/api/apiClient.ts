import type { Tokens } from '@jurat/domain/api/account';
import { hasErrorCode } from '@jurat/domain/errors';
import type { AxiosRequestConfig } from 'axios';
import type { Network } from '../platform/network';
import { isStorageFullError } from '../platform/storageErrors';
import { refreshTokens } from './authApi';
import { createStatusError, NetworkError } from './errors';
import { createHttpClient, REQUEST_TIMEOUT_MS, type HttpClient } from './httpClient';

const SESSION_END_CODES = [
  'unauthenticated',
  'device_revoked',
  'member_deactivated',
  'account_deleted',
] as const;
export type SessionEndCode = (typeof SESSION_END_CODES)[number];

export function findSessionEndCode(error: unknown): SessionEndCode | undefined {
  return SESSION_END_CODES.find(code => hasErrorCode(error, code));
}

export interface FileDownload {
  /** Relative to the server's URL. */
  url: string;
  destinationPath: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Sends requests with the bearer token. A 401 gets one refresh and one retry. */
export interface ApiClient extends HttpClient {
  downloadFile(download: FileDownload): Promise<void>;
  /** Aborts the requests in flight that have no `signal` of their own. */
  abortRequests(): void;
}

interface ApiClientOptions {
  network: Network;
  serverUrl: string;
  tokens: Tokens;
  saveTokens(tokens: Tokens): Promise<void>;
  onSessionEnded(code: SessionEndCode): void;
}

type AuthorizedCall<Result> = (headers: Record<string, string>) => Promise<Result>;

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { network, serverUrl } = options;
  const httpClient = createHttpClient(network, serverUrl);
  let tokens = options.tokens;
  let refreshInFlight: Promise<void> | null = null;
  let abortController = new AbortController();

  async function rotateTokens(): Promise<void> {
    try {
      const newTokens = await refreshTokens(httpClient, tokens.refreshToken);
      // Using the new tokens ends the previous refresh token, so they are stored first.
      await options.saveTokens(newTokens);
      tokens = newTokens;
    } finally {
      refreshInFlight = null;
    }
  }

  async function callWithRefresh<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    const usedTokens = tokens;
    try {
      return await call({ Authorization: `Bearer ${usedTokens.accessToken}` });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    if (tokens === usedTokens) {
      refreshInFlight ??= rotateTokens();
      await refreshInFlight;
    }
    return call({ Authorization: `Bearer ${tokens.accessToken}` });
  }

  async function callAuthorized<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    try {
      return await callWithRefresh(call);
    } catch (error) {
      const sessionEndCode = findSessionEndCode(error);
      if (sessionEndCode) {
        options.onSessionEnded(sessionEndCode);
      }
      throw error;
    }
  }

  return {
    sendRequest<Body>(config: AxiosRequestConfig) {
      const signal = config.signal ?? abortController.signal;
      return callAuthorized(headers =>
        httpClient.sendRequest<Body>({
          ...config,
          signal,
          headers: { ...config.headers, ...headers },
        }),
      );
    },

    downloadFile({ url, destinationPath, timeoutMs = REQUEST_TIMEOUT_MS, signal }) {
      const request = {
        url: `${serverUrl}${url}`,
        destinationPath,
        timeoutMs,
        signal: signal ?? abortController.signal,
      };
      return callAuthorized(async headers => {
        const { status } = await network.downloadFile({ ...request, headers }).catch(error => {
          throw isStorageFullError(error) ? error : new NetworkError('network_unreachable');
        });
        if (status !== 200) {
          throw createStatusError(status);
        }
      });
    },

    abortRequests() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
