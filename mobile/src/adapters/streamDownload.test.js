import { PROGRESS_TIMEOUT_MS, streamDownload } from "@/adapters/streamDownload";
import { FILE_ERROR } from "@/utils/fileErrors";

const url = "https://crew.example.com/page";

async function discardBody(readChunk) {
  while (await readChunk());
}

beforeEach(() => jest.useFakeTimers());

test("a transfer that keeps progressing outlasts the timeout", async () => {
  let remainingChunkCount = 5;
  const body = new ReadableStream({
    async pull(controller) {
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_TIMEOUT_MS - 1));
      remainingChunkCount -= 1;
      return remainingChunkCount > 0 ? controller.enqueue(Uint8Array.of(1)) : controller.close();
    },
  });
  const fetch = jest.fn(async () => new Response(body));

  const resultPromise = streamDownload({ fetch, url, consumeBody: discardBody });
  await jest.runAllTimersAsync();

  expect((await resultPromise).status).toBe(200);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(false);
});

test("a request with no response rejects with timeout", async () => {
  const fetch = (_, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener("abort", reject));

  const errorPromise = streamDownload({ fetch, url }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);

  expect((await errorPromise).code).toBe(FILE_ERROR.TIMEOUT);
});

test("an aborted signal sends no request", async () => {
  const fetch = jest.fn();

  await expect(streamDownload({ fetch, url, signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: FILE_ERROR.ABORTED,
  });
  expect(fetch).not.toHaveBeenCalled();
});

test("a failed write cancels the request", async () => {
  const fetch = jest.fn(async () => new Response("page"));
  const consumeBody = () => Promise.reject(new Error("write failed"));

  await expect(streamDownload({ fetch, url, consumeBody })).rejects.toThrow("write failed");
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});
