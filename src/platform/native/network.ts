import * as NativeFs from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import type { DownloadRequest, Network } from '../network';
import { createBaseDirectories, files } from './files';
import { convertPathToUri } from './fileUri';
import { createUuid } from './uuid';

/** Resolves with the HTTP status, whatever it is. */
function streamResponse(request: DownloadRequest, outputPath: string): Promise<number> {
  const { url, headers, timeoutMs, signal } = request;
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      throw new Error('Download was aborted');
    }
    const job = NativeFs.downloadFile({
      fromUrl: url,
      toFile: outputPath,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // When a transfer that iOS could resume fails, this is called and `job.promise` never settles.
      resumable: () => reject(new Error('Download was interrupted')),
    });
    const abortJob = () => {
      reject(new Error('Download was aborted'));
      NativeFs.stopDownload(job.jobId);
    };
    signal?.addEventListener('abort', abortJob);
    job.promise
      .finally(() => signal?.removeEventListener('abort', abortJob))
      .then(result => resolve(result.statusCode), reject);
  });
}

export const network: Network = {
  httpAdapter: axios.getAdapter('xhr'),

  async appendFilePart(formData, fieldName, { path, fileName, mimeType }) {
    formData.append(fieldName, { uri: convertPathToUri(path), name: fileName, type: mimeType });
  },

  async downloadFile(request) {
    await createBaseDirectories();
    // Android writes bytes as they arrive, so a failure would leave a truncated destination.
    const partialPath = `${files.temporaryDirectory}/${createUuid()}.partial`;
    try {
      const status = await streamResponse(request, partialPath);
      if (status === 200) {
        await files.moveFile(partialPath, request.destinationPath);
      }
      return { status };
    } finally {
      await files.deletePath(partialPath);
    }
  },
};
