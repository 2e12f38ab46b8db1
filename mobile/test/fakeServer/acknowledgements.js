// The fake server's compliance record: one acknowledgement for each user and target.
import { respondWithError, respondWithJson, respondWithSnapshot } from "./responses";

export function installAcknowledgements(server) {
  let records = [];

  function listAcknowledgements(user = server.user) {
    return records.filter(({ userId }) => userId === user.id).map(({ record }) => record);
  }

  function handlePost({ body, user }) {
    const { id, targetType, targetId, ackedAt, checkedItemIds = [] } = body;
    const existing = listAcknowledgements(user).find((record) => record.targetId === targetId);
    if (existing) return respondWithJson(existing);

    const target = (targetType === "revision" ? server.findRevision : server.findBulletin)(
      targetId,
    );
    if (!target) return respondWithError(404, "not_found");
    if (!target.requiresAck) return respondWithError(400, "acknowledgement_not_required");
    if (target.checklist?.some((item) => item.required && !checkedItemIds.includes(item.id))) {
      return respondWithError(400, "checklist_incomplete");
    }
    const receipt = { syncedAt: new Date().toISOString(), contentHash: target.contentHash };
    const record = { id, targetType, targetId, ackedAt, checkedItemIds, ...receipt };
    records.push({ userId: user.id, record });
    return respondWithJson(record, 201);
  }

  server.addRoute("POST /acks", handlePost);
  server.addRoute("GET /acks", (request) =>
    respondWithSnapshot(request, listAcknowledgements(request.user)),
  );

  return {
    listAcknowledgements,
    /** As a restore from an older backup does. */
    deleteAcknowledgements() {
      records = [];
    },
  };
}
