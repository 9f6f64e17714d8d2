import { checkHealth } from '../../api/healthApi';
import { createHttpClient } from '../../api/httpClient';
import type { Platform } from '../../platform';
import type { Preferences } from '../preferences';

/** React Native's `URL` neither validates nor normalises, so the address is matched here. */
const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** The URL is part of the local store's file name, which the file system limits to 255 bytes. */
const MAX_ADDRESS_LENGTH = 100;

export type ServerSelection = 'selected' | 'invalid' | 'insecure' | 'unreachable';

/** Returns one spelling for an address typed with or without a scheme, capitals or a last slash. */
export function normaliseServerUrl(address: string): string | null {
  const match = ADDRESS_PATTERN.exec(address.trim());
  if (!match || match[0].length > MAX_ADDRESS_LENGTH) {
    return null;
  }
  const [, scheme = 'https', host = '', path] = match;
  return `${scheme.toLowerCase()}://${host.toLowerCase()}${path}`;
}

/** Stores `address` as the server to sign in to, if a server answers there. */
export async function selectServer(
  { network, serverPolicy }: Platform,
  preferences: Preferences,
  address: string,
): Promise<ServerSelection> {
  const serverUrl = normaliseServerUrl(address);
  if (serverUrl === null) {
    return 'invalid';
  }
  if (serverPolicy.requiresHttps && !serverUrl.startsWith('https://')) {
    return 'insecure';
  }
  try {
    await checkHealth(createHttpClient(network, serverUrl));
  } catch {
    return 'unreachable';
  }
  await preferences.updateValues({ serverUrl });
  return 'selected';
}
