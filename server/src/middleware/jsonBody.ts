import { CatalogueError } from '@jurat/domain/errors';
import { json, type RequestHandler } from 'express';

// Validation records an issue for each invalid value, and the millions that fit in 2 MB block the
// process for seconds. No valid body of that size reaches these limits.
const MAX_NESTING_DEPTH = 16;
const MAX_CONTAINER_COUNT = 30_000;
const MAX_VALUE_COUNT = 150_000;

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

const limitBodyStructure: RequestHandler = (request, _response, next) => {
  let containers = [request.body].filter(isContainer);
  let containerCount = containers.length;
  let valueCount = 0;
  for (let depth = 1; containers.length > 0; depth++) {
    if (depth > MAX_NESTING_DEPTH) {
      throw new CatalogueError(
        'invalid_request',
        `The request is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
      );
    }
    const values = containers.flatMap(container => Object.values(container));
    containers = values.filter(isContainer);
    containerCount += containers.length;
    valueCount += values.length;
    if (containerCount > MAX_CONTAINER_COUNT || valueCount > MAX_VALUE_COUNT) {
      throw new CatalogueError(
        'request_too_large',
        `The request has more than ${MAX_VALUE_COUNT} values or ${MAX_CONTAINER_COUNT} objects and arrays.`,
      );
    }
  }
  next();
};

/** `maxBytes` applies to the decompressed body. */
export function createJsonBodyParser(maxBytes: number): RequestHandler[] {
  return [json({ limit: maxBytes }), limitBodyStructure];
}
