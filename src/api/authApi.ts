import type {
  LoginRequest,
  ResetPasswordRequest,
  SignUpRequest,
  Tokens,
} from '@jurat/domain/api/account';
import type { HttpClient } from './httpClient';

/** Signing out must not keep the user waiting on a weak connection. */
const LOGOUT_TIMEOUT_MS = 4_000;

export function signUp(client: HttpClient, data: SignUpRequest): Promise<Tokens> {
  return client.sendRequest({ method: 'POST', url: '/auth/signup', data });
}

export function logIn(client: HttpClient, data: LoginRequest): Promise<Tokens> {
  return client.sendRequest({ method: 'POST', url: '/auth/login', data });
}

export function resetPassword(client: HttpClient, data: ResetPasswordRequest): Promise<Tokens> {
  return client.sendRequest({ method: 'POST', url: '/auth/password-reset', data });
}

export function refreshTokens(client: HttpClient, refreshToken: string): Promise<Tokens> {
  return client.sendRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
}

export function logOut(client: HttpClient): Promise<void> {
  return client.sendRequest({ method: 'POST', url: '/auth/logout', timeout: LOGOUT_TIMEOUT_MS });
}
