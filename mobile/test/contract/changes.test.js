import { getChangeLists } from "@/api/changes.api";
import { getDocuments } from "@/api/documents.api";
import { getChangeList } from "@/services/changes.service";
import { createTestDevice } from "@test/testDevice";

import { openContractServer } from "./contractServer";

const NUMBER = expect.any(Number);
const SPAN = { page: NUMBER, firstWord: NUMBER, lastWord: NUMBER, top: NUMBER, bottom: NUMBER };

let server, api, revisions;

beforeEach(async () => {
  server = await openContractServer();
  api = await server.signIn();
  const { items } = await getDocuments(api);
  ({ revisions } = items.find((document) => document.revisions.length === 2));
});

test("GET /change-lists names each revision and the one that it is compared with", async () => {
  expect((await getChangeLists(api)).items).toEqual([
    {
      revisionId: revisions[0].id,
      baseRevisionId: revisions[1].id,
      changedPageCount: NUMBER,
      sha256: expect.any(String),
      byteCount: NUMBER,
    },
  ]);
});

test("the app downloads a change list that starts with a changed number", async () => {
  const device = await createTestDevice({ server });
  await device.signIn("captain");

  const { sections } = await device.call(getChangeList, revisions[0].id);

  expect(sections[0].changes[0]).toMatchObject({
    kind: "text",
    hasNumberChange: true,
    segments: expect.arrayContaining([{ kind: "added", text: "15" }]),
    spans: [SPAN],
    oldSpans: [SPAN],
  });
});
