import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

/** Logs a request's route pattern, never its URL, headers or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode, req }: Response) => ({ statusCode, route: req.route?.path }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}
