// Streams an HTTP response into a sink. expo-file-system's own download has no timeout and reports
// neither the status nor the headers of a refusal, so downloads go through fetch.
import { FILE_ERROR, FileError } from "@/utils/fileErrors";

export const PROGRESS_TIMEOUT_MS = 20_000;

/**
 * Resolves on any HTTP status. Only a 2xx body is passed to `consumeBody`, as a function that
 * resolves with the next chunk, or with undefined after the last.
 */
export async function streamDownload({ fetch, url, headers, signal, onProgress, consumeBody }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();

  function createTransferError(cause) {
    if (signal?.aborted) {
      return new FileError(FILE_ERROR.ABORTED, `Download of ${url} was aborted`, { cause });
    }
    if (controller.signal.aborted) {
      const message = `Download of ${url} made no progress for ${PROGRESS_TIMEOUT_MS} ms`;
      return new FileError(FILE_ERROR.TIMEOUT, message, { cause });
    }
    return new FileError(FILE_ERROR.UNREACHABLE, `Download of ${url} failed`, { cause });
  }

  async function waitForNetwork(promise) {
    const timer = setTimeout(abortRequest, PROGRESS_TIMEOUT_MS);
    try {
      return await promise;
    } catch (error) {
      throw createTransferError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  if (signal?.aborted) {
    throw createTransferError(signal.reason);
  }
  signal?.addEventListener("abort", abortRequest);
  try {
    const response = await waitForNetwork(fetch(url, { headers, signal: controller.signal }));
    const result = { status: response.status, headers: Object.fromEntries(response.headers) };
    // A 204 has no body stream.
    const reader = response.body?.getReader();
    let byteCount = 0;
    const readChunk = async () => (await waitForNetwork(reader?.read()))?.value;

    if (!response.ok) {
      return { ...result, errorText: await readText(readChunk) };
    }
    await consumeBody(async () => {
      const chunk = await readChunk();
      if (chunk) {
        byteCount += chunk.byteLength;
        onProgress?.(byteCount);
      }
      return chunk;
    });
    return result;
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    signal?.removeEventListener("abort", abortRequest);
  }
}

// expo/fetch's response.text() never settles when the connection drops; its stream can be aborted.
async function readText(readChunk) {
  const decoder = new TextDecoder();
  let text = "";
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    text += decoder.decode(chunk, { stream: true });
  }
  return text + decoder.decode();
}
