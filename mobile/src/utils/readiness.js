// Whether the device can be trusted to hold the current manuals.

/** After this long without contact, a revision may have been published that the device lacks. */
export const MAX_CONTACT_AGE_MS = 72 * 60 * 60 * 1000;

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
    // The age is negative after the clock was set back.
    isStale: !lastSyncedAt || Math.abs(now - new Date(lastSyncedAt)) >= MAX_CONTACT_AGE_MS,
  };
  return { ...findings, state: getReadinessState(findings), inForceEntries, futureEntries };
}
