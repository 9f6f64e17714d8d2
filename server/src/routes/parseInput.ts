import { CatalogueError } from '@jurat/domain/errors';
import { describeValidationError } from '@jurat/domain/validation/messages';
import { idSchema } from '@jurat/domain/validation/values';
import type { z } from 'zod';

/** Validates a request's body or query, or throws `invalid_request` naming the first bad field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw new CatalogueError('invalid_request', describeValidationError(parsed.error));
  }
  return parsed.data;
}

/** Validates an id in a URL's path, or throws `not_found`. */
export function parsePathId(pathParameter: unknown): string {
  const parsed = idSchema.safeParse(pathParameter);
  if (!parsed.success) {
    throw new CatalogueError('not_found');
  }
  return parsed.data;
}
