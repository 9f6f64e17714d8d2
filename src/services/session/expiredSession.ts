import { fetchAccount } from '../../api/accountApi';
import { findSessionEndCode, type SessionEndCode } from '../../api/apiClient';
import { logOut } from '../../api/authApi';
import { createHttpClient, type HttpClient } from '../../api/httpClient';
import type { Network } from '../../platform/network';
import type { Credentials } from './credentials';

function createExpiredClient(network: Network, credentials: Credentials): HttpClient {
  const client = createHttpClient(network, credentials.serverUrl);
  const headers = { Authorization: `Bearer ${credentials.expiredAccessToken}` };
  return { sendRequest: config => client.sendRequest({ ...config, headers }) };
}

/** Returns why the server now refuses the expired session, or `undefined` if it does not answer. */
export function fetchSessionEndCode(
  network: Network,
  credentials: Credentials,
): Promise<SessionEndCode | undefined> {
  return fetchAccount(createExpiredClient(network, credentials)).then(
    () => undefined,
    findSessionEndCode,
  );
}

/** Removes the expired session from the user's devices. If that fails, they can still revoke it. */
export function endExpiredSession(network: Network, credentials: Credentials): Promise<void> {
  return logOut(createExpiredClient(network, credentials)).catch(() => undefined);
}
