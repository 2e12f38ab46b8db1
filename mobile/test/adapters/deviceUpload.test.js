// Runs expo-file-system's own upload JavaScript over a recording native task.
import { dirname } from "node:path";

import { deviceFiles } from "@/adapters/deviceFiles";
import { FILE_ERROR } from "@/utils/fileErrors";

import { readNativeSource } from "./support/librarySource";

const store = deviceFiles.open("uploads").durable;
const request = {
  url: "https://crew.example.com/attachments",
  path: "photo.jpg",
  headers: { Authorization: "Bearer token" },
  mimeType: "image/jpeg",
  parameters: { key: "photo-key" },
};
// jest-expo takes the native module from this file, which the package does not export.
const packageDirectory = dirname(require.resolve("expo-file-system/package.json"));
const { FileSystemUploadTask } = jest.requireActual(`${packageDirectory}/mocks/FileSystem`);
const start = jest.spyOn(FileSystemUploadTask.prototype, "start");

beforeEach(() => store.writeBytes(request.path, Uint8Array.of(1)));

test("upload posts the file as multipart", async () => {
  start.mockResolvedValue({ status: 201, headers: {}, body: "" });
  const { url, path, ...options } = request;

  await store.upload(request);

  expect(start).toHaveBeenLastCalledWith(
    url,
    expect.objectContaining({ uri: store.getUri(path) }),
    { ...options, httpMethod: "POST", uploadType: 1, fieldName: "file", sessionType: "foreground" },
  );
});

test("upload resolves with the response of a refusal", async () => {
  const response = { status: 400, headers: {}, body: "refused" };
  start.mockResolvedValue(response);

  expect(await store.upload(request)).toEqual(response);
});

test("a dropped connection rejects with unreachable", async () => {
  start.mockRejectedValue(new Error("The network connection was lost"));

  await expect(store.upload(request)).rejects.toMatchObject({ code: FILE_ERROR.UNREACHABLE });
});

test.each(["fieldName", "mimeType", "parameters", "headers"])(
  "the native task reads %s",
  (name) => {
    const source = readNativeSource("expo-file-system", {
      ios: "ios/FileSystemUploadTask.swift",
      android: "android/src/main/java/expo/modules/filesystem/FileSystemUploadTask.kt",
    });

    expect(source).toContain(`options.${name}`);
  },
);
