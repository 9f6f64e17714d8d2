import type { HttpClient } from './httpClient';

export function checkHealth(client: HttpClient): Promise<void> {
  return client.sendRequest({ method: 'GET', url: '/health' });
}
