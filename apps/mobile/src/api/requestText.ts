import { debounce } from 'es-toolkit/function/debounce';

import { ApiError } from './ApiError';

/** Counted from the last byte received, so that a slow connection finishes and a stalled one fails. */
const TIMEOUT_MS = 10_000;
export const MAX_BODY_BYTES = 16 * 1024 * 1024;

export type Fetch = (url: string, init: { signal: AbortSignal }) => Promise<Response>;
export type ProgressListener = (receivedFraction: number) => void;

export interface TextResponse {
  status: number;
  headers: Headers;
  text: string;
}

async function readBody(response: Response, onData: (byteCount: number) => void): Promise<string> {
  if (!response.body) return '';

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    byteCount += part.value.length;
    if (byteCount > MAX_BODY_BYTES) {
      throw new ApiError('invalidResponse', `body exceeds ${MAX_BODY_BYTES} bytes`);
    }
    text += decoder.decode(part.value, { stream: true });
    onData(byteCount);
  }
  return text;
}

/** When the connection is lost before the first read, Expo's fetch never settles that read. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request was aborted')));
  });
}

/** Sends a GET request. Every failure, any non-2xx status included, is an `ApiError`. */
export async function requestText(
  fetch: Fetch,
  url: string,
  onProgress?: ProgressListener,
): Promise<TextResponse> {
  const controller = new AbortController();
  const restartTimeout = debounce(() => controller.abort(), TIMEOUT_MS);

  try {
    restartTimeout();
    const response = await fetch(url, { signal: controller.signal });
    const { ok, status, headers } = response;
    if (!ok) throw new ApiError('refused', `server answered with status ${status}`);

    const expectedByteCount = Number(headers.get('X-Uncompressed-Length'));
    const pendingText = readBody(response, (byteCount) => {
      restartTimeout();
      if (expectedByteCount > 0) onProgress?.(Math.min(1, byteCount / expectedByteCount));
    });
    const text = await Promise.race([pendingText, rejectOnAbort(controller.signal)]);
    return { status, headers, text };
  } catch (error) {
    controller.abort();
    throw error instanceof ApiError
      ? error
      : new ApiError('unreachable', 'request failed or timed out', { cause: error });
  } finally {
    restartTimeout.cancel();
  }
}
