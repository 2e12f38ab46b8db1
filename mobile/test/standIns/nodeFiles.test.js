import { FILE_ERROR } from "@/utils/fileErrors";

import { testFilesContract } from "../adapters/support/filesContract";
import { createNodeFiles } from "./nodeFiles";
import { createTemporaryDirectory } from "./temporaryDirectories";

let files;

beforeEach(() => {
  files = createNodeFiles(createTemporaryDirectory());
});

testFilesContract(() => files);

test("a write past the capacity rejects with storage_full and keeps the earlier file", async () => {
  const store = files.open("account").durable;
  await store.writeBytes("1.png", new Uint8Array(6));
  files.setCapacity(10);

  await expect(store.writeBytes("1.png", new Uint8Array(5))).rejects.toMatchObject({
    code: FILE_ERROR.STORAGE_FULL,
  });
  expect(await store.list()).toEqual([{ path: "1.png", byteCount: 6 }]);
});
