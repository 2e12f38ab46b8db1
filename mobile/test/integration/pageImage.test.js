import { getPagePath } from "@/services/library.service";
import { getPageImageUri } from "@/services/pageImage.service";
import { openDocument } from "@/services/reading.service";
import { createSignedInDevice } from "@test/testDevice";

// The factory's PNG has a one-colour PLTE chunk here, after the signature and the IHDR chunk.
const PALETTE_START = 33;
const PALETTE_END = 48;

async function arrangePage() {
  let document;
  const device = await createSignedInDevice((server) => {
    document = server.publishDocument();
  });
  const { revision, pages } = await device.call(openDocument, { documentId: document.id });
  const { page, sha256 } = pages[0];
  const request = { revisionId: revision.id, page, sha256, isHighContrast: true };
  return {
    device,
    files: device.getContext().files,
    path: getPagePath(sha256),
    variantPath: `high-contrast/${sha256}.png`,
    getUri: () => device.call(getPageImageUri, request),
  };
}

test("getPageImageUri writes a variant that differs from the page only in its palette", async () => {
  const { files, path, variantPath, getUri } = await arrangePage();

  expect(await getUri()).toBe(files.cache.getUri(variantPath));

  const original = Buffer.from(await files.durable.readBytes(path));
  expect(Buffer.from(await files.cache.readBytes(variantPath))).toEqual(
    Buffer.concat([
      original.subarray(0, PALETTE_START),
      Buffer.from("AAAAA1BMVEUAAACnej3a", "base64"),
      original.subarray(PALETTE_END),
    ]),
  );
});

test("getPageImageUri writes the variant again after the cache is purged", async () => {
  const { device, files, variantPath, getUri } = await arrangePage();
  await getUri();
  await device.adapters.files.purgeCache();

  await getUri();

  expect(await files.cache.getSize(variantPath)).toBeGreaterThan(0);
});

test("getPageImageUri caches no variant of a corrupt page", async () => {
  const { files, path, variantPath, getUri } = await arrangePage();
  await files.durable.writeBytes(path, (await files.durable.readBytes(path)).slice(0, -4));

  expect(await getUri()).toBeNull();
  expect(await files.cache.getSize(variantPath)).toBeNull();
});
