import { isIP } from 'node:net';
import { CatalogueError } from '@jurat/domain/errors';
import type { RequestHandler } from 'express';

export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure) {
    throw new CatalogueError(
      'malformed_request',
      'HTTPS is required. A proxy must be in TRUSTED_PROXIES and send X-Forwarded-Proto: https.',
    );
  }
  // Without the header all clients would share one rate limit; with a port in it, none would have one.
  const isAddressOmitted = request.get('X-Forwarded-Proto') && !request.get('X-Forwarded-For');
  if (isAddressOmitted || !isIP(request.ip ?? '')) {
    throw new CatalogueError(
      'malformed_request',
      "A proxy must append the client's IP address, without a port, to X-Forwarded-For.",
    );
  }
  next();
};
