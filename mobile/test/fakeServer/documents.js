// The fake server's documents, with the manifest, text and images of each revision.
import { randomUUID } from "node:crypto";

import { calculateSha256, createRevisionContent } from "../factories/revisionContent";
import {
  respondWithBytes,
  respondWithError,
  respondWithJson,
  respondWithSnapshot,
} from "./responses";

function findCurrentRevisionId({ revisions }) {
  return revisions.find(({ effectiveDate }) => new Date(effectiveDate) <= new Date())?.id ?? null;
}

export function installDocuments(server) {
  const documents = [];
  const audienceByDocumentId = new Map();
  const contentByRevisionId = new Map();
  let publicationCount = 0;

  function listDocuments(user) {
    return documents.filter(
      ({ id, revisions }) =>
        revisions.length > 0 && (audienceByDocumentId.get(id)?.includes(user.crewRole) ?? true),
    );
  }

  /** Returns the revision. `pages` is as in createRevisionContent. */
  function publishRevision(document, { pages, outline, rangePageCount, ...fields } = {}) {
    const version = fields.version ?? String(document.revisions.length + 1);
    const defaultPages = [1, 2, 3].map((page) => `${document.title} ${version} page ${page}`);
    const content = createRevisionContent(pages ?? defaultPages, outline, rangePageCount);
    publicationCount += 1;
    const revision = {
      id: randomUUID(),
      documentId: document.id,
      version,
      effectiveDate: "2026-01-15",
      summary: "Updated limits and procedures.",
      pageCount: content.manifest.pageCount,
      byteCount: content.byteCount,
      requiresAck: false,
      publishedAt: new Date(Date.UTC(2026, 0, 1, 0, publicationCount)).toISOString(),
      contentHash: calculateSha256(JSON.stringify(content.manifest)),
      ...fields,
    };
    contentByRevisionId.set(revision.id, content);
    document.revisions.unshift(revision);
    document.revisions.sort((a, b) => b.effectiveDate.localeCompare(a.effectiveDate));
    document.currentRevisionId = findCurrentRevisionId(document);
    return revision;
  }

  function withdrawRevision(document, revisionId) {
    document.revisions = document.revisions.filter(({ id }) => id !== revisionId);
    document.currentRevisionId = findCurrentRevisionId(document);
  }

  /** Returns the document. Fields other than the document's go to its first revision. */
  function publishDocument(fields = {}) {
    const { title = "Operations Manual", code = "OM-A", type = "manual", ...rest } = fields;
    const { crewRoles, ...revisionFields } = rest;
    const document = {
      id: randomUUID(),
      title,
      code,
      type,
      currentRevisionId: null,
      revisions: [],
    };
    documents.push(document);
    audienceByDocumentId.set(document.id, crewRoles);
    publishRevision(document, revisionFields);
    return document;
  }

  /** `createResponse` returns a falsy value for a part that the revision does not have. */
  function addRevisionRoute(suffix, createResponse) {
    server.addRoute(`GET /revisions/:revisionId/${suffix}`, (request) => {
      const { revisionId } = request.params;
      const isAssigned = listDocuments(request.user).some(({ revisions }) =>
        revisions.some(({ id }) => id === revisionId),
      );
      const response = isAssigned && createResponse(contentByRevisionId.get(revisionId), request);
      return response || respondWithError(404, "not_found");
    });
  }

  server.addRoute("GET /documents", (request) =>
    respondWithSnapshot(request, listDocuments(request.user)),
  );
  addRevisionRoute("file", ({ manifest }) => respondWithJson(manifest));
  addRevisionRoute("text-index", ({ textByFirstPage }, { query }) => {
    const bytes = textByFirstPage.get(Number(query.firstPage));
    return bytes && respondWithBytes(bytes, "application/json");
  });
  addRevisionRoute("pages/:sha256", ({ imageBySha256 }, { params }) => {
    const bytes = imageBySha256.get(params.sha256);
    return bytes && respondWithBytes(bytes, "image/png");
  });

  return {
    listDocuments,
    publishDocument,
    publishRevision,
    withdrawRevision,
    unassignDocument: (document) => audienceByDocumentId.set(document.id, []),
    getManifest: (revisionId) => contentByRevisionId.get(revisionId).manifest,
    findRevision: (revisionId) =>
      documents.flatMap(({ revisions }) => revisions).find(({ id }) => id === revisionId),
  };
}
