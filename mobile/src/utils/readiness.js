// Whether the device can be trusted to hold the current manuals.

/** After this long without contact, a revision may have been published that the device lacks. */
export const MAX_CONTACT_AGE_MS = 72 * 60 * 60 * 1000;

/** A screen's `now` is renewed each minute, so a sync can be slightly later than it. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

/** A contact in the future means that the clock was set back, so its age is unknown. */
function isContactRecent(lastSyncedAt, now) {
  const ageMs = now - new Date(lastSyncedAt);
  return ageMs > -CLOCK_TOLERANCE_MS && ageMs < MAX_CONTACT_AGE_MS;
}

/** The files of a removed document can outlast the removal by one download pass. */
export function isRevisionStored(document, revision) {
  return !document.isRemoved && revision.downloadState === "ready";
}

function listEntries(documents, isListed) {
  return documents.flatMap((document) =>
    document.revisions
      .filter(isListed)
      .map((revision) => ({ document, revision, isStored: isRevisionStored(document, revision) })),
  );
}

// In order of precedence.
function getReadinessState({ missingEntries, isStale, missingFutureEntries }) {
  if (missingEntries.length > 0) return "missing";
  if (isStale) return "stale";
  return missingFutureEntries.length > 0 ? "futureMissing" : "ready";
}

/**
 * An entry is `{ document, revision, isStored }`. `state` is "ready", "missing" (a revision in
 * force is not stored), "stale" or "futureMissing".
 * @param {{documents: object[], lastSyncedAt: string | null, now: Date}} options
 */
export function assessReadiness({ documents, lastSyncedAt, now }) {
  const inForceEntries = listEntries(documents, (revision) => revision.isInForce);
  const futureEntries = listEntries(documents, (revision) => revision.isFuture).sort((a, b) =>
    a.revision.effectiveDate.localeCompare(b.revision.effectiveDate),
  );
  const findings = {
    missingEntries: inForceEntries.filter(({ isStored }) => !isStored),
    missingFutureEntries: futureEntries.filter(({ isStored }) => !isStored),
    isStale: !lastSyncedAt || !isContactRecent(lastSyncedAt, now),
  };
  return { ...findings, state: getReadinessState(findings), inForceEntries, futureEntries };
}
