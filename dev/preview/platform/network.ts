import axios, { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import type { Network } from '../../../src/platform/network';
import { ASSISTANT_TIMEOUT_HEADER } from '../../devApi';
import { getDeviceState } from '../device/deviceState';
import { connectivity } from './connectivity';
import { readFile, writeFile } from './opfs';

const sendXhrRequest = getAdapter('xhr');

/** Fails in airplane mode, including when that starts while the request is in flight. */
const httpAdapter: AxiosAdapter = async config => {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (!connectivity.isConnected()) {
    throw networkError;
  }
  if (getDeviceState().isAssistantTimingOut) {
    config.headers.set(ASSISTANT_TIMEOUT_HEADER, 'true');
  }

  const connection = new AbortController();
  const unsubscribe = connectivity.subscribe(() => connection.abort());
  const signals = [connection.signal, config.signal].filter(
    signal => signal instanceof AbortSignal,
  );
  try {
    return await sendXhrRequest({ ...config, signal: AbortSignal.any(signals) });
  } catch (error) {
    throw connection.signal.aborted ? networkError : error;
  } finally {
    unsubscribe();
  }
};

export const network: Network = {
  httpAdapter,

  async appendFilePart(formData, fieldName, { path, fileName, mimeType }) {
    // React Native's FormData percent-encodes file names.
    const encodedName = encodeURIComponent(fileName);
    formData.append(fieldName, new File([await readFile(path)], encodedName, { type: mimeType }));
  },

  async downloadFile({ url, headers, destinationPath, timeoutMs, signal }) {
    const { status, data } = await axios.get<Blob>(url, {
      adapter: httpAdapter,
      headers,
      responseType: 'blob',
      signal,
      timeout: timeoutMs,
      validateStatus: null,
    });
    if (status === 200) {
      await writeFile(destinationPath, data);
    }
    return { status };
  },
};
