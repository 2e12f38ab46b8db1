import { describeDocument, listRequiredRevisions } from "@/utils/revisions";

const NOW = new Date("2026-06-15T12:00:00Z");

function createDocument(revisions, { now = NOW, ...fields } = {}) {
  const defaults = { isReadable: true, requiresAck: true, acknowledgement: null, byteCount: 1 };
  const rows = revisions.map((revision) => ({ ...defaults, ...revision }));
  return describeDocument({ type: "manual", revisions: rows, ...fields }, now);
}

const FUTURE = { id: "future", effectiveDate: "2026-07-01" };
const IN_FORCE = { id: "inForce", effectiveDate: "2026-06-01" };
const SUPERSEDED = { id: "superseded", effectiveDate: "2026-01-01" };

describe("describeDocument", () => {
  test.each([
    ["2026-06-30T23:59:59.999Z", "inForce"],
    ["2026-07-01T13:59:00+14:00", "inForce"],
    ["2026-07-01T00:00:00.000Z", "future"],
    ["2026-06-30T13:00:00-11:00", "future"],
  ])("at %s the current revision is %s", (time, expectedId) => {
    const document = createDocument([FUTURE, IN_FORCE], { now: new Date(time) });

    expect(document.currentRevision.id).toBe(expectedId);
  });

  test("falls back to a stored superseded revision, never to a future one", () => {
    const document = createDocument([FUTURE, { ...IN_FORCE, isReadable: false }, SUPERSEDED]);

    expect(document.readableRevision).toMatchObject({ id: "superseded", isSuperseded: true });
  });

  test("uses the earliest future revision when none is in force", () => {
    const document = createDocument([{ id: "later", effectiveDate: "2026-08-01" }, FUTURE]);

    expect(document.readableRevision).toMatchObject({ id: "future", isFuture: true });
  });

  test("a superseded revision needs no acknowledgement", () => {
    const { revisions } = createDocument([FUTURE, IN_FORCE, SUPERSEDED]);

    expect(revisions.map((revision) => revision.needsAcknowledgement)).toEqual([true, true, false]);
  });
});

test("listRequiredRevisions orders revisions in force before future ones, QRH first", () => {
  const manual = createDocument([FUTURE, IN_FORCE, SUPERSEDED]);
  const qrhRevisions = [
    { ...FUTURE, id: "qrhFuture" },
    { ...IN_FORCE, id: "qrhInForce" },
  ];

  const revisions = listRequiredRevisions([manual, createDocument(qrhRevisions, { type: "qrh" })]);

  expect(revisions.map(({ id }) => id)).toEqual(["qrhInForce", "inForce", "qrhFuture", "future"]);
});
