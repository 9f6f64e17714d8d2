import { CatalogueError, type ErrorCode } from '@jurat/domain/errors';
import { AxiosError, isAxiosError, isCancel } from 'axios';

/** A request got no answer from the server. */
export class NetworkError extends Error {
  readonly code: 'network_unreachable' | 'request_timeout';

  constructor(code: NetworkError['code']) {
    super(`Request failed: ${code}`);
    this.name = 'NetworkError';
    this.code = code;
  }
}

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'not_found',
  404: 'not_found',
  413: 'request_too_large',
  429: 'rate_limited',
};

/** For a response whose body is unavailable, or comes from a proxy. */
export function createStatusError(status: number): CatalogueError {
  return new CatalogueError(ERROR_CODES_BY_STATUS[status] ?? 'internal_error');
}

interface ErrorBody {
  error?: { code?: ErrorCode; message: string };
}

/** An `AxiosError` holds the request's token and body, so none leaves this layer. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error)) {
    return error;
  }
  const { response, code } = error;
  if (!response || response.status < 400 || isCancel(error)) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new NetworkError(isTimeout ? 'request_timeout' : 'network_unreachable');
  }
  const detail = response.data?.error;
  return detail?.code
    ? new CatalogueError(detail.code, detail.message)
    : createStatusError(response.status);
}
