import type { Tokens } from '@jurat/domain/api/account';
import type { SecureStorage } from '../../platform/storage';

/** One entry, so that the tokens, and the server that they belong to, change together. */
const CREDENTIALS_KEY = 'credentials';

export interface Credentials {
  serverUrl: string;
  email: string;
  /** `null` until the user has created or joined a firm. */
  memberId: string | null;
  /** `null` after a forced sign-out, which keeps the rest to identify the closed store. */
  tokens: Tokens | null;
  /** Kept after a forced sign-out, to ask whether access has ended or the account is deleted. */
  expiredAccessToken?: string;
}

export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const credentialsJson = await secureStorage.getSecret(CREDENTIALS_KEY);
  return credentialsJson === null ? null : JSON.parse(credentialsJson);
}

export function saveCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteSecret(CREDENTIALS_KEY);
}
