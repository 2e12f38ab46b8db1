// Runs a driver's upload with a progress timeout, which expo-file-system's own upload lacks.
import { PROGRESS_TIMEOUT_MS } from "@/adapters/streamDownload";
import { FILE_ERROR, FileError } from "@/utils/fileErrors";

/**
 * Resolves with `{ status, headers, body }` on any HTTP status.
 * @param {(control: {signal: AbortSignal, onProgress: () => void}) => Promise<object>} sendFile
 */
export async function uploadFile(sendFile, { url, signal }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, PROGRESS_TIMEOUT_MS);
  }

  function getErrorCode() {
    if (signal?.aborted) return FILE_ERROR.ABORTED;
    return controller.signal.aborted ? FILE_ERROR.TIMEOUT : FILE_ERROR.UNREACHABLE;
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  restartTimer();
  try {
    const response = await sendFile({ signal: controller.signal, onProgress: restartTimer });
    // Both native modules keep the server's capitalization of header names.
    return { ...response, headers: Object.fromEntries(new Headers(response.headers)) };
  } catch (cause) {
    const code = getErrorCode();
    throw new FileError(code, `Upload to ${url} failed with code ${code}`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
