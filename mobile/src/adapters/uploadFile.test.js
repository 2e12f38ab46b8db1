import { PROGRESS_TIMEOUT_MS } from "@/adapters/streamDownload";
import { uploadFile } from "@/adapters/uploadFile";
import { FILE_ERROR } from "@/utils/fileErrors";

const url = "https://crew.example.com/upload";

const waitForAbort = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

beforeEach(() => jest.useFakeTimers());

test("an upload that keeps progressing outlasts the timeout", async () => {
  async function sendSlowly({ signal, onProgress }) {
    for (let chunkIndex = 0; chunkIndex < 3; chunkIndex += 1) {
      await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS - 1);
      onProgress();
    }
    signal.throwIfAborted();
    return { status: 201, headers: {} };
  }

  expect((await uploadFile(sendSlowly, { url })).status).toBe(201);
});

test("an upload with no progress rejects with timeout", async () => {
  const errorPromise = uploadFile(waitForAbort, { url }).catch((error) => error);

  await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);

  expect((await errorPromise).code).toBe(FILE_ERROR.TIMEOUT);
});

test("the caller's signal aborts the upload", async () => {
  const controller = new AbortController();
  const upload = uploadFile(waitForAbort, { url, signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: FILE_ERROR.ABORTED });
});

test("header names are in lower case", async () => {
  const sendFile = async () => ({ status: 429, headers: { "Retry-After": "60" } });

  expect((await uploadFile(sendFile, { url })).headers).toEqual({ "retry-after": "60" });
});
