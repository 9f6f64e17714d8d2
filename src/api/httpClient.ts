import axios, { type AxiosRequestConfig } from 'axios';
import type { Network } from '../platform/network';
import { convertRequestError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpClient {
  /** Resolves with the response body. Rejects with a `CatalogueError` or a `NetworkError`. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}

export function createHttpClient(network: Network, serverUrl: string): HttpClient {
  const instance = axios.create({
    adapter: network.httpAdapter,
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // A Wi-Fi login page answers 200 with HTML, which must not pass for the server's confirmation.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  return {
    async sendRequest<Body>(config: AxiosRequestConfig) {
      try {
        return (await instance.request<Body>(config)).data;
      } catch (error) {
        throw convertRequestError(error);
      }
    },
  };
}
