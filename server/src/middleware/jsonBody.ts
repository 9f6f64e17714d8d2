import { CatalogueError } from '@jurat/domain/errors';
import { json, type RequestHandler } from 'express';

/** The deepest valid body, a push that finalises a report, has 6 levels. */
const MAX_NESTING_DEPTH = 16;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1));
}

const rejectDeepNesting: RequestHandler = (request, _response, next) => {
  if (exceedsDepth(request.body, MAX_NESTING_DEPTH)) {
    throw new CatalogueError(
      'invalid_request',
      `The request is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
    );
  }
  next();
};

/** `maxBytes` applies to the decompressed body. */
export function createJsonBodyParser(maxBytes: number): RequestHandler[] {
  return [json({ limit: maxBytes }), rejectDeepNesting];
}
