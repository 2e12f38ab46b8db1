import { assessReadiness, MAX_CONTACT_AGE_MS } from "@/utils/readiness";
import { describeDocument } from "@/utils/revisions";

const NOW = new Date("2027-01-10T12:00:00Z");
const MINUTE_MS = 60_000;
const PAST_DATE = "2027-01-01";
const FUTURE_DATE = "2027-01-15";

function createDocument(downloadStateByDate, fields) {
  const revisions = Object.entries(downloadStateByDate).map(([effectiveDate, downloadState]) => ({
    id: effectiveDate,
    effectiveDate,
    downloadState,
  }));
  return describeDocument({ revisions, ...fields }, NOW);
}

function getState(document, contactAgeMs = 0) {
  const lastSyncedAt = new Date(NOW - contactAgeMs).toISOString();
  return assessReadiness({ documents: [document], lastSyncedAt, now: NOW }).state;
}

test.each([
  ["ready", MAX_CONTACT_AGE_MS - 1],
  ["stale", MAX_CONTACT_AGE_MS],
  ["ready", -MINUTE_MS],
  ["stale", -60 * MINUTE_MS],
])("the state is %s at a contact age of %d ms", (expectedState, contactAgeMs) => {
  expect(getState(createDocument({ [PAST_DATE]: "ready" }), contactAgeMs)).toBe(expectedState);
});

test("the state is stale before the first full sync", () => {
  const documents = [createDocument({ [PAST_DATE]: "ready" })];

  expect(assessReadiness({ documents, lastSyncedAt: null, now: NOW }).state).toBe("stale");
});

test("a stored superseded revision does not replace the one in force", () => {
  expect(getState(createDocument({ [PAST_DATE]: "none", "2026-06-01": "ready" }))).toBe("missing");
});

test("a removed document is missing before its files are deleted", () => {
  expect(getState(createDocument({ [PAST_DATE]: "ready" }, { isRemoved: true }))).toBe("missing");
});

test("a missing revision takes precedence over a stale contact", () => {
  expect(getState(createDocument({ [PAST_DATE]: "failed" }), MAX_CONTACT_AGE_MS)).toBe("missing");
});

test("a future revision that is not stored prevents the ready state", () => {
  const document = createDocument({ [FUTURE_DATE]: "none", [PAST_DATE]: "ready" });

  expect(getState(document)).toBe("futureMissing");
});

test("a document with only a future revision has no entry in force", () => {
  const documents = [createDocument({ [FUTURE_DATE]: "ready" })];

  expect(assessReadiness({ documents, lastSyncedAt: null, now: NOW })).toMatchObject({
    inForceEntries: [],
    futureEntries: [{ isStored: true }],
  });
});
