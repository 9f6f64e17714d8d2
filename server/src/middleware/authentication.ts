import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import type { Request as HttpRequest, RequestHandler } from 'express';
import type { ServiceDependencies } from '../dependencies';
import type { MemberSyncState } from '../queries/members';
import { authenticateAccessToken, type Caller } from '../services/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    caller?: Caller;
  }
}

export function getBearerToken(request: HttpRequest): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new CatalogueError('unauthenticated');
  }
  return token;
}

export function createAuthentication(dependencies: ServiceDependencies): RequestHandler {
  return async (request, _response, next) => {
    request.caller = await authenticateAccessToken(dependencies, getBearerToken(request));
    next();
  };
}

/** Returns the signed-in user, who may not belong to a firm yet. */
export function getCaller(request: HttpRequest): Caller {
  if (!request.caller) {
    throw new CatalogueError('unauthenticated');
  }
  return request.caller;
}

export function getMemberSyncState(request: HttpRequest): MemberSyncState {
  const { syncState } = getCaller(request);
  if (!syncState) {
    throw new CatalogueError('firm_required');
  }
  return syncState;
}

/** Returns the caller's active membership as it was when the request arrived. */
export function getMember(request: HttpRequest): Member {
  return getMemberSyncState(request).member;
}
