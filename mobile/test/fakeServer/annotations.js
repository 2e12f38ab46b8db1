// The fake server's highlights, notes and tabs, with its rules for concurrent writes.
import {
  respondWithError,
  respondWithJson,
  respondWithNoContent,
  respondWithSnapshot,
} from "./responses";

const SEPARATOR = "\n\n---\n\n";

function mergeBodies(storedBody, baseBody, body) {
  if (storedBody === baseBody) return body;
  if (["", baseBody, storedBody, ...storedBody.split(SEPARATOR)].includes(body)) return storedBody;
  const otherBody = storedBody.endsWith(SEPARATOR + baseBody)
    ? storedBody.slice(0, -(SEPARATOR + baseBody).length)
    : storedBody;
  return otherBody ? otherBody + SEPARATOR + body : body;
}

function installCollection(server, name, isValid) {
  const rowById = new Map();
  const appliedMutationIds = new Set();
  let writeCount = 0;

  const listRecords = (user = server.user) =>
    [...rowById.values()].filter((row) => row.userId === user.id).map((row) => row.record);
  const isForeign = (id, user) => rowById.has(id) && rowById.get(id).userId !== user.id;

  function storeRecord(user, fields) {
    writeCount += 1;
    const updatedAt = new Date(Date.UTC(2026, 0, 1, 0, 0, writeCount)).toISOString();
    rowById.set(fields.id, { userId: user.id, record: { ...fields, updatedAt } });
  }

  server.addRoute(`GET /${name}`, (request) =>
    respondWithSnapshot(request, listRecords(request.user)),
  );
  server.addRoute(`POST /${name}`, ({ body: { mutationId, baseBody, ...fields }, user }) => {
    if (!isValid(fields)) return respondWithError(400, "invalid");
    if (isForeign(fields.id, user)) return respondWithError(404, "not_found");
    const stored = rowById.get(fields.id)?.record;
    if (!stored || !(stored.isDeleted || appliedMutationIds.has(mutationId))) {
      if (stored?.body !== undefined) fields.body = mergeBodies(stored.body, baseBody, fields.body);
      storeRecord(user, { ...fields, isDeleted: false });
      appliedMutationIds.add(mutationId);
    }
    return respondWithJson(rowById.get(fields.id).record);
  });
  server.addRoute(`DELETE /${name}/:id`, ({ params: { id }, user }) => {
    if (isForeign(id, user)) return respondWithError(404, "not_found");
    storeRecord(user, { id, isDeleted: true });
    return respondWithNoContent();
  });

  return {
    listLiveRecords: (user) => listRecords(user).filter((record) => !record.isDeleted),
    clear: () => rowById.clear(),
  };
}

export function installAnnotations(server) {
  const countCodePoints = (text) => [...text].length;
  const annotations = installCollection(
    server,
    "annotations",
    ({ body }) => countCodePoints(body) <= 4000,
  );
  const tabs = installCollection(server, "tabs", ({ label }) => countCodePoints(label) <= 24);
  return {
    listAnnotations: annotations.listLiveRecords,
    listTabs: tabs.listLiveRecords,
    deleteAnnotationRecords: annotations.clear,
  };
}
