import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from './subscription';

export interface FilePart {
  path: string;
  fileName: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  /** The longest wait for the next bytes of the response. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface Network {
  /** Carries every request of the app's axios instance. */
  httpAdapter: AxiosAdapter;
  /** Adds a file to a multipart body without loading it into JavaScript memory. */
  appendFilePart(formData: FormData, fieldName: string, file: FilePart): Promise<void>;
  /**
   * Streams a GET response to `destinationPath`, which exists afterwards only if `status` is 200
   * and the body is complete. Rejects on a network failure, a timeout or an abort.
   */
  downloadFile(request: DownloadRequest): Promise<{ status: number }>;
}

export interface Connectivity {
  /** An unknown state counts as connected, so that requests are attempted. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
