// The fake server's change lists. It compares nothing: a test states the changes.
import { calculateSha256 } from "../factories/revisionContent";
import { respondWithBytes, respondWithError, respondWithSnapshot } from "./responses";

export function installChanges(server) {
  const listByRevisionId = new Map();

  function listAssignedLists(user) {
    const revisions = server.listDocuments(user).flatMap((document) => document.revisions);
    return revisions.flatMap(({ id }) => listByRevisionId.get(id) ?? []);
  }

  /** `sections` is `[{ title, changes }]`, with changes from createChange. */
  function publishChangeList(revision, baseRevision, { sections, isRewritten = false }) {
    const spans = sections.flatMap(({ changes }) => changes.flatMap((change) => change.spans));
    const changedPageCount = new Set(spans.map(({ page }) => page)).size;
    const changeList = { formatVersion: 1, changedPageCount, isRewritten, sections };
    const bytes = Buffer.from(JSON.stringify(changeList));
    const entry = {
      revisionId: revision.id,
      baseRevisionId: baseRevision.id,
      changedPageCount,
      sha256: calculateSha256(bytes),
      byteCount: bytes.length,
    };
    listByRevisionId.set(revision.id, { entry, bytes });
  }

  server.addRoute("GET /change-lists", (request) =>
    respondWithSnapshot(
      request,
      listAssignedLists(request.user).map(({ entry }) => entry),
    ),
  );
  server.addRoute("GET /revisions/:revisionId/changes", ({ user, params }) => {
    const list = listAssignedLists(user).find(
      ({ entry }) => entry.revisionId === params.revisionId,
    );
    return list
      ? respondWithBytes(list.bytes, "application/json")
      : respondWithError(404, "not_found");
  });

  return { publishChangeList };
}
