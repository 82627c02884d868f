import { api } from './api';
import { doubtConnection, isOnline } from './connection';
import { AppError } from './errors';

const CHECK_MS = 5000;
// The last bytes count as sent while they still queue in the device, and the API then has its work.
const LONGEST_SILENCE_MS = 120_000;
// A file can fill a slow connection, so that /health goes unanswered while it still moves in bursts.
const LONGEST_SILENCE_OFFLINE_MS = 10_000;

/**
 * A request that carries a file, up or down. It may take any time while bytes keep moving, and
 * rejects as `unreachable` once they have stopped. `onProgress` gets the share sent, from 0 to 1.
 */
export async function transferFile({ signal, onProgress, ...request }) {
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  let silentMs = 0;
  const watch = setInterval(() => {
    if (silentMs >= (isOnline() ? LONGEST_SILENCE_MS : LONGEST_SILENCE_OFFLINE_MS)) abort();
    else if (silentMs > 0) doubtConnection();
    silentMs += CHECK_MS;
  }, CHECK_MS);

  try {
    return await api.request({
      ...request,
      timeout: 0,
      signal: transfer.signal,
      onDownloadProgress: () => (silentMs = 0),
      onUploadProgress({ progress = 0 }) {
        silentMs = 0;
        onProgress?.(progress);
      },
    });
  } catch (error) {
    throw transfer.signal.aborted && !signal?.aborted ? new AppError('unreachable') : error;
  } finally {
    clearInterval(watch);
    signal?.removeEventListener('abort', abort);
  }
}

export const fetchBytes = async (path, params) =>
  new Uint8Array(await transferFile({ url: path, params, responseType: 'arraybuffer' }));
