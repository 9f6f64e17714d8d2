import type { Tokens } from '@jurat/domain/api/account';
import { createApiClient, type ApiClient, type SessionEndCode } from '../../api/apiClient';
import type { Platform } from '../../platform';
import { saveCredentials, type Credentials } from './credentials';

/** An authenticated API client whose credentials stay in step with the keychain. */
export interface ServerConnection {
  api: ApiClient;
  getCredentials(): Credentials;
  updateCredentials(update: Partial<Credentials>): Promise<void>;
  /** From now on, a late token refresh does not write to the keychain. */
  close(): void;
}

export function createServerConnection(
  { network, secureStorage }: Platform,
  initialCredentials: Credentials & { tokens: Tokens },
  onSessionEnded: (connection: ServerConnection, code: SessionEndCode) => void,
): ServerConnection {
  let credentials: Credentials = initialCredentials;
  let isClosed = false;

  async function updateCredentials(update: Partial<Credentials>): Promise<void> {
    credentials = { ...credentials, ...update };
    if (!isClosed) {
      await saveCredentials(secureStorage, credentials);
    }
  }

  const connection: ServerConnection = {
    api: createApiClient({
      network,
      serverUrl: initialCredentials.serverUrl,
      tokens: initialCredentials.tokens,
      saveTokens: tokens => updateCredentials({ tokens }),
      onSessionEnded: code => onSessionEnded(connection, code),
    }),
    getCredentials: () => credentials,
    updateCredentials,
    close() {
      isClosed = true;
    },
  };
  return connection;
}
