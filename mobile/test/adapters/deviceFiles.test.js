// Runs the JavaScript of expo-file-system, expo-crypto and expo/fetch over in-memory native modules.
import { File, Paths } from "expo-file-system";

import { deviceFiles } from "@/adapters/deviceFiles";
import { PROGRESS_TIMEOUT_MS } from "@/adapters/streamDownload";
import { FILE_ERROR } from "@/utils/fileErrors";

import { testFilesContract } from "./support/filesContract";
import { readNativeSource } from "./support/librarySource";

// What the native side of expo/fetch does for the next request.
const mockServer = { status: 200, events: [], receiveRequest: jest.fn() };

jest.mock("expo-crypto/build/ExpoCrypto", () => ({
  digest(algorithm, output, data) {
    output.set(require("node:crypto").createHash(algorithm).update(data).digest());
  },
}));

jest.mock("expo/src/winter/fetch/ExpoFetchModule", () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = async (url, options) => mockServer.receiveRequest(url, options);
      cancel() {}
    },
    NativeResponse: class extends globalThis.expo.SharedObject {
      get status() {
        return mockServer.status;
      }
      get _rawHeaders() {
        return [["Retry-After", "60"]];
      }
      async startStreaming() {
        mockServer.events.splice(0).forEach((event) => this.emit(...event));
        return null;
      }
    },
  },
}));

const createDataEvent = (text) => ["didReceiveResponseData", new TextEncoder().encode(text)];

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

testFilesContract(() => deviceFiles);

describe("download", () => {
  const store = deviceFiles.open("downloads").durable;
  const request = { url: "https://crew.example.com/page", path: "page.png" };

  beforeEach(async () => {
    mockServer.status = 200;
    await deviceFiles.remove("downloads");
  });

  test("writes every chunk and reports the running byte count", async () => {
    mockServer.events = [createDataEvent("ab"), createDataEvent("cde"), ["didComplete"]];
    const onProgress = jest.fn();

    await store.download({ ...request, onProgress });

    expect(await store.readText("page.png")).toBe("abcde");
    expect(onProgress.mock.calls).toEqual([[2], [5]]);
  });

  test("sends the request headers", async () => {
    mockServer.events = [["didComplete"]];

    await store.download({ ...request, headers: { Authorization: "Bearer token" } });

    expect(mockServer.receiveRequest).toHaveBeenLastCalledWith(
      request.url,
      expect.objectContaining({ headers: [["Authorization", "Bearer token"]] }),
    );
  });

  test("resolves with the status, headers and body of a refusal, and writes nothing", async () => {
    mockServer.status = 429;
    mockServer.events = [createDataEvent('{"code":"throttled"}'), ["didComplete"]];

    expect(await store.download(request)).toEqual({
      status: 429,
      headers: { "retry-after": "60" },
      errorText: '{"code":"throttled"}',
    });
    expect(await store.list()).toEqual([]);
  });

  test("rejects with unreachable and leaves no file when the connection drops", async () => {
    mockServer.events = [createDataEvent("ab"), ["didFailWithError", "connection lost"]];

    await expect(store.download(request)).rejects.toMatchObject({ code: FILE_ERROR.UNREACHABLE });
    expect(await store.list()).toEqual([]);
  });

  test("rejects with timeout when the body stalls", async () => {
    jest.useFakeTimers();
    mockServer.events = [createDataEvent("ab")];

    const errorPromise = store.download(request).catch((error) => error);
    await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);

    expect(await errorPromise).toMatchObject({ code: FILE_ERROR.TIMEOUT });
  });

  test("rejects with aborted when the signal fires", async () => {
    mockServer.events = [createDataEvent("ab")];
    const controller = new AbortController();

    await expect(
      store.download({
        ...request,
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toMatchObject({ code: FILE_ERROR.ABORTED });
  });
});

describe("a failed write", () => {
  const store = deviceFiles.open("failures").durable;

  beforeEach(() => {
    jest.spyOn(File.prototype, "open").mockImplementation(() => {
      throw new Error("Unable to write to a file handle");
    });
  });

  test("rejects with storage_full when little space is free", async () => {
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1e6);

    await expect(store.writeBytes("1.png", Uint8Array.of(1))).rejects.toMatchObject({
      code: FILE_ERROR.STORAGE_FULL,
    });
  });

  test("keeps its own error when space is free", async () => {
    await expect(store.writeBytes("1.png", Uint8Array.of(1))).rejects.toThrow("Unable to write");
  });
});

test.each(["open", "writeBytes", "close", "create", "moveSync", "delete", "listAsRecords"])(
  "the native module defines %s as a synchronous function",
  (name) => {
    const source = readNativeSource("expo-file-system", {
      ios: "ios/FileSystemModule.swift",
      android: "android/src/main/java/expo/modules/filesystem/FileSystemModule.kt",
    });

    expect(source).toContain(` Function("${name}")`);
  },
);

test("the native File.exists is false for a directory", () => {
  const source = readNativeSource("expo-file-system", {
    ios: "ios/FileSystemFile.swift",
    android: "android/src/main/java/expo/modules/filesystem/FileSystemFile.kt",
  });

  expect(source).toMatch(/exists: Bool[^]{0,300}(return !isDirectory|file\.isFile\(\))/);
});
