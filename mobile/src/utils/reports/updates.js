// The events on a report that its reporter is told about.

export function acceptsReplies({ status }) {
  return status === "submitted" || status === "under_review";
}

/** Returns `{ id, kind }` for each event, the most important kind last. */
export function listReportUpdates({ timeline, messages }) {
  const createUpdates = (kind, events) => events.map(({ id }) => ({ id, kind }));
  const safetyMessages = messages.filter(({ author }) => author === "safety");
  const refusedReplies = messages.filter(({ state }) => state === "refused");
  return [
    ...createUpdates("under_review", timeline.reviewStartedAt ? [{ id: "review" }] : []),
    ...createUpdates("message", safetyMessages),
    ...createUpdates("closed", timeline.closedAt ? [{ id: "closure" }] : []),
    ...createUpdates("reply_refused", refusedReplies),
    ...createUpdates("identity_revealed", timeline.identityReveals),
  ];
}
