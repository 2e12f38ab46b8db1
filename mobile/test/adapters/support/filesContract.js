// The behaviour that the device's files adapter and its Node stand-in share.

const encodeText = (text) => new TextEncoder().encode(text);

export function testFilesContract(getFiles) {
  let accountCount = 0;
  let directory;
  let store;

  beforeEach(() => {
    accountCount += 1;
    directory = `account-${accountCount}`;
    store = getFiles().open(directory).durable;
  });

  test("writeBytes creates parent directories", async () => {
    await store.writeBytes("pages/1.png", Uint8Array.of(1, 2, 3));

    expect([...(await store.readBytes("pages/1.png"))]).toEqual([1, 2, 3]);
  });

  test("writeBytes replaces a longer file", async () => {
    await store.writeBytes("note.txt", encodeText("a longer text"));
    await store.writeBytes("note.txt", encodeText("départ"));

    expect(await store.readText("note.txt")).toBe("départ");
  });

  test("getSha256 hashes only the given range", async () => {
    await store.writeBytes("abc.txt", encodeText("abc"));
    await store.writeBytes("padded.txt", encodeText("--abc-"));

    const sha256 = await store.getSha256("padded.txt", { offset: 2, byteCount: 3 });

    expect(sha256).toBe(await store.getSha256("abc.txt"));
  });

  test("getSha256 returns the hexadecimal digest", async () => {
    await store.writeBytes("abc.txt", encodeText("abc"));

    expect(await store.getSha256("abc.txt")).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  });

  test("concatenate joins files in the given order", async () => {
    await store.writeBytes("second", Uint8Array.of(3));
    await store.writeBytes("first", Uint8Array.of(1, 2));

    await store.concatenate(["first", "second"], "joined");

    expect([...(await store.readBytes("joined"))]).toEqual([1, 2, 3]);
  });

  test("getSize returns null for a missing file", async () => {
    expect(await store.getSize("missing.png")).toBeNull();
  });

  test("move creates the destination directory and removes the source", async () => {
    await store.writeBytes("incoming/1", Uint8Array.of(1, 2));

    await store.move("incoming/1", "pages/1.png");

    expect(await store.list()).toEqual([{ path: "pages/1.png", byteCount: 2 }]);
  });

  test("list returns nothing for a missing directory", async () => {
    expect(await store.list("pages")).toEqual([]);
  });

  test.each(["pages", "pages/1.png"])("remove deletes %s and keeps its siblings", async (path) => {
    await store.writeBytes("pages/1.png", Uint8Array.of(1));
    await store.writeBytes("pages.json", Uint8Array.of(1));

    await store.remove(path);

    expect(await store.list()).toEqual([{ path: "pages.json", byteCount: 1 }]);
  });

  test("remove accepts a missing path", async () => {
    await expect(store.remove("missing")).resolves.toBeUndefined();
  });

  test("getUri names the file inside the account's directory", () => {
    expect(store.getUri("pages/1.png")).toMatch(new RegExp(`^file:.*/${directory}/pages/1.png$`));
  });

  test("the cache root is separate from the durable root", async () => {
    await getFiles().open(directory).cache.writeBytes("1.png", Uint8Array.of(1));

    expect(await store.list()).toEqual([]);
  });

  test("files.remove deletes both roots of the directory", async () => {
    const { cache } = getFiles().open(directory);
    await store.writeBytes("1.png", Uint8Array.of(1));
    await cache.writeBytes("1.png", Uint8Array.of(1));

    await getFiles().remove(directory);

    expect([await store.list(), await cache.list()]).toEqual([[], []]);
  });

  test.each(["../other/1.png", "/1.png", "", "a%2Fb"])("the path %j is refused", async (path) => {
    await expect(store.remove(path)).rejects.toThrow("path must be relative");
  });
}
