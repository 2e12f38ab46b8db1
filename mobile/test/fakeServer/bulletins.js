// The fake server's bulletins, and each user's progress in them.
import { randomUUID } from "node:crypto";

import { calculateSha256 } from "../factories/revisionContent";
import { respondWithError, respondWithJson, respondWithSnapshot } from "./responses";

export function installBulletins(server) {
  const bulletins = [];
  const withdrawnIds = new Set();
  const progressByUserId = new Map();
  const appliedMutationIds = new Set();

  const findBulletin = (bulletinId) => bulletins.find(({ id }) => id === bulletinId);
  const listBulletins = () => bulletins.filter(({ id }) => !withdrawnIds.has(id));

  function getProgressMap(user) {
    if (!progressByUserId.has(user.id)) progressByUserId.set(user.id, new Map());
    return progressByUserId.get(user.id);
  }

  const listBulletinProgress = (user = server.user) => [...getProgressMap(user).values()];

  /** Returns the bulletin. Its blocks and checklist items (`{ text, required }`) get ids. */
  function publishBulletin({ blocks, checklist = [], ...fields } = {}) {
    const defaultBlocks = [{ kind: "text", html: "<p>Follow the published procedure.</p>" }];
    const bulletin = {
      id: randomUUID(),
      level: "warning",
      title: "Unreliable GNSS position",
      publishedAt: new Date(Date.UTC(2026, 0, 1, 0, bulletins.length)).toISOString(),
      requiresAck: true,
      contentHash: calculateSha256(randomUUID()),
      blocks: (blocks ?? defaultBlocks).map((block) => ({
        id: randomUUID(),
        level: null,
        ...block,
      })),
      checklist: checklist.map((item) => ({ id: randomUUID(), required: true, ...item })),
      ...fields,
    };
    bulletins.unshift(bulletin);
    return bulletin;
  }

  function handlePutProgress({ params, body, user }) {
    const bulletin = findBulletin(params.bulletinId);
    if (!bulletin) return respondWithError(404, "not_found");
    const stored = getProgressMap(user).get(bulletin.id);
    if (stored && appliedMutationIds.has(body.mutationId)) return respondWithJson(stored);
    appliedMutationIds.add(body.mutationId);
    const checkedItemIds = [...(stored?.checkedItemIds ?? []), ...(body.checkedItemIds ?? [])];
    const progress = {
      bulletinId: bulletin.id,
      checkedItemIds: bulletin.checklist
        .map(({ id }) => id)
        .filter((id) => checkedItemIds.includes(id) && !body.uncheckedItemIds?.includes(id)),
      readAt: [stored?.readAt, body.readAt].filter(Boolean).sort()[0] ?? null,
    };
    getProgressMap(user).set(bulletin.id, progress);
    return respondWithJson(progress);
  }

  server.addRoute("GET /bulletins", (request) => respondWithSnapshot(request, listBulletins()));
  server.addRoute("GET /bulletin-progress", (request) =>
    respondWithSnapshot(request, listBulletinProgress(request.user)),
  );
  server.addRoute("PUT /bulletins/:bulletinId/progress", handlePutProgress);

  return {
    findBulletin,
    listBulletins,
    listBulletinProgress,
    publishBulletin,
    withdrawBulletin: (bulletin) => withdrawnIds.add(bulletin.id),
    deleteBulletinProgress: () => progressByUserId.clear(),
  };
}
