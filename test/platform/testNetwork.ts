import { readFile } from 'node:fs/promises';
import type { AxiosResponse, AxiosStatic, InternalAxiosRequestConfig } from 'axios';
import type { Connectivity, Network } from '../../src/platform/network';
import { createListenerSet } from './listenerSet';
import type { TestFileSystem } from './testFileSystem';

// Under the React Native Jest preset, 'axios' resolves to a build that has no http adapter.
const nodeAxios: AxiosStatic = require('axios/dist/node/axios.cjs');
const { AxiosError } = nodeAxios;

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

interface LoggedRequest {
  /** In upper case. */
  method: string;
  /** Without the query string. */
  path: string;
  query: Record<string, string>;
  /** The parsed JSON, a `FormData`, or `undefined`. */
  readonly body: unknown;
  config: InternalAxiosRequestConfig;
}

/** Can delay, fail or answer `request`, or pass it on to the server with `sendRequest`. */
type Interceptor = (
  request: LoggedRequest,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

interface TestConnectivity extends Connectivity {
  /** Notifies subscribers. While disconnected, every request fails with a network error. */
  setConnected(isConnected: boolean): void;
}

/** The `…Next…` methods each affect one request to exactly `path`, in the order of the calls. */
interface TestNetwork extends Network {
  /** Every attempted request and download, oldest first. */
  requests: LoggedRequest[];
  listRequests(path: string): LoggedRequest[];
  /** Routes every request through `interceptor`, until it is replaced or set to `null`. */
  setInterceptor(interceptor: Interceptor | null): void;
  interceptNextRequest(path: string, interceptor: Interceptor): void;
  /** Fails at once with a timeout error. The server receives nothing. */
  timeOutNextRequest(path: string): void;
  /** Fails with a network error. The server receives nothing. */
  dropNextRequest(path: string): void;
  /** Fails with a network error after the server has processed the request. */
  dropNextResponse(path: string): void;
  /** Answers with `status` and `body`. The server receives nothing. */
  stubNextResponse(path: string, status: number, body?: unknown): void;
}

export const dropRequest: Interceptor = async ({ config }) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

export const dropResponse: Interceptor = async (request, sendRequest) => {
  await Promise.allSettled([sendRequest()]);
  return dropRequest(request, sendRequest);
};

export const timeOutRequest: Interceptor = async ({ config }) => {
  throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
};

function stubResponse(status: number, data: unknown): Interceptor {
  return async ({ config }) => {
    const response = { status, statusText: '', headers: {}, data, config };
    if (config.validateStatus?.(status) === false) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };
}

function describeRequest(config: InternalAxiosRequestConfig, url: URL): LoggedRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    // Parsed on demand, so that benchmarks do not measure it.
    get body() {
      return typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    },
    config,
  };
}

export function createTestConnectivity(): TestConnectivity {
  const { subscribe, notifyListeners } = createListenerSet<boolean>();
  const state = { isConnected: true };
  return {
    isConnected: () => state.isConnected,
    subscribe,
    setConnected(isConnected) {
      state.isConnected = isConnected;
      notifyListeners(isConnected);
    },
  };
}

/** Sends real HTTP requests to loopback addresses. Any other host is unreachable. */
export function createTestNetwork(connectivity: Connectivity, files: TestFileSystem): TestNetwork {
  const sendOverHttp = nodeAxios.getAdapter('http');
  const requests: LoggedRequest[] = [];
  const queuedInterceptorsByPath = new Map<string, Interceptor[]>();
  let generalInterceptor: Interceptor | null = null;

  async function httpAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(nodeAxios.getUri(config));
    const request = describeRequest(config, url);
    const sendRequest = () => sendOverHttp({ ...config, proxy: false, maxRedirects: 0 });
    requests.push(request);
    if (!connectivity.isConnected() || !LOOPBACK_HOSTNAMES.includes(url.hostname)) {
      return dropRequest(request, sendRequest);
    }
    const interceptor = queuedInterceptorsByPath.get(request.path)?.shift() ?? generalInterceptor;
    return interceptor ? interceptor(request, sendRequest) : sendRequest();
  }

  function interceptNextRequest(path: string, interceptor: Interceptor): void {
    const queuedInterceptors = queuedInterceptorsByPath.get(path) ?? [];
    queuedInterceptorsByPath.set(path, [...queuedInterceptors, interceptor]);
  }

  return {
    httpAdapter,
    async appendFilePart(formData, fieldName, { path, fileName, mimeType }) {
      formData.append(fieldName, new Blob([await readFile(path)], { type: mimeType }), fileName);
    },
    async downloadFile({ url, headers, destinationPath, timeoutMs, signal }) {
      const { status, data } = await nodeAxios.get<Buffer>(url, {
        adapter: httpAdapter,
        headers,
        responseType: 'arraybuffer',
        signal,
        timeout: timeoutMs,
        validateStatus: null,
      });
      if (status === 200) {
        await files.writeFile(destinationPath, data);
      }
      return { status };
    },

    requests,
    listRequests: path => requests.filter(request => request.path === path),
    setInterceptor(interceptor) {
      generalInterceptor = interceptor;
    },
    interceptNextRequest,
    timeOutNextRequest: path => interceptNextRequest(path, timeOutRequest),
    dropNextRequest: path => interceptNextRequest(path, dropRequest),
    dropNextResponse: path => interceptNextRequest(path, dropResponse),
    stubNextResponse: (path, status, body) =>
      interceptNextRequest(path, stubResponse(status, body)),
  };
}
