import { CatalogueError, ERROR_CATALOGUE } from '@jurat/domain/errors';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import { RateLimitError } from '../services/rateLimiter';

/** Express and its body parser give a 4xx `status` to the errors that a request causes. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToCatalogueError(error: unknown): CatalogueError {
  if (error instanceof CatalogueError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) {
    return new CatalogueError('internal_error');
  }
  const isTooLarge = clientError.data.status === ERROR_CATALOGUE.request_too_large.status;
  return new CatalogueError(isTooLarge ? 'request_too_large' : 'malformed_request');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new CatalogueError('not_found');
};

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message } = convertToCatalogueError(error);
  const { status } = ERROR_CATALOGUE[code];
  if (status >= 500) {
    // The request logger reads this property.
    response.err = error;
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (error instanceof RateLimitError) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }
  response.status(status).type('json').json({ error: { code, message } });
};
