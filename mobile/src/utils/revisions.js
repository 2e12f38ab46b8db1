// Which revision of a document is in force, which one opens, and which ones the device keeps.

/** A revision takes effect at 00:00 UTC, so "today" is the UTC date in every time zone. */
export function getUtcDate(instant) {
  return instant.toISOString().slice(0, 10);
}

/**
 * Adds the status of each revision at `now`, and the revisions that screens ask for by role.
 * `document.revisions` is sorted by effective date and then publication time, latest first.
 */
export function describeDocument(document, now) {
  const today = getUtcDate(now);
  const inForceId = document.revisions.find((revision) => revision.effectiveDate <= today)?.id;
  const revisions = document.revisions.map((revision) => {
    const isInForce = revision.id === inForceId;
    const isFuture = revision.effectiveDate > today;
    const isSuperseded = !isInForce && !isFuture;
    const needsAcknowledgement = revision.requiresAck && !revision.acknowledgement && !isSuperseded;
    return { ...revision, isInForce, isFuture, isSuperseded, needsAcknowledgement };
  });
  const upcomingRevision = revisions.findLast((revision) => revision.isFuture) ?? null;
  const currentRevision = revisions.find((revision) => revision.isInForce) ?? upcomingRevision;
  // A future revision never stands in for one that is in force.
  const candidates = inForceId ? revisions.filter(({ isFuture }) => !isFuture) : [currentRevision];
  return {
    ...document,
    revisions,
    currentRevision,
    upcomingRevision,
    readableRevision: candidates.find((revision) => revision.isReadable) ?? null,
    downloadState: currentRevision.downloadState,
    downloadError: currentRevision.downloadError,
    requiredByteCount: currentRevision.requiredByteCount,
  };
}

/** Returns the revisions to hold, in download order: all in force, then future ones, QRH first. */
export function listRequiredRevisions(documents) {
  const getPriority = (document, revision) =>
    (revision.isInForce ? 0 : 2) + (document.type === "qrh" ? 0 : 1);
  return documents
    .filter((document) => !document.isRemoved)
    .flatMap((document) =>
      document.revisions
        .filter((revision) => !revision.isSuperseded)
        .map((revision) => ({ revision, priority: getPriority(document, revision) })),
    )
    .sort((a, b) => a.priority - b.priority || a.revision.byteCount - b.revision.byteCount)
    .map(({ revision }) => revision);
}

/** Returns the ids of the revisions whose files must stay on the device. */
export function listRetainedRevisionIds(documents, openRevisionIds) {
  return documents
    .filter((document) => !document.isRemoved)
    .flatMap((document) =>
      document.revisions.filter(
        (revision) =>
          !revision.isSuperseded ||
          revision.id === document.readableRevision?.id ||
          openRevisionIds.includes(revision.id),
      ),
    )
    .map((revision) => revision.id);
}
