// The assigned documents as screens see them, and the user's choice to hold or remove each.

import { getDocuments } from "@/api/documents.api";
import { getAcknowledgementsByTarget } from "@/db/acknowledgement.repository";
import { listDocuments, replaceDocuments, setDocumentRemoved } from "@/db/document.repository";
import { listRevisionNotifications } from "@/services/notifications.service";
import { describeDocument } from "@/utils/revisions";

/** @type {import("@/services/sync/pull.service").Collection} */
export const documentsCollection = {
  name: "documents",
  tags: ["Library"],
  fetchSnapshot: getDocuments,
  listNotifications: listRevisionNotifications,
  async applySnapshot(transaction, { items }, context) {
    await replaceDocuments(transaction, items);
    // A new QRH must not wait behind a large manual that is half downloaded.
    transaction.afterCommit(context.restartDownloads);
  },
};

/** Images are stored by hash, so revisions share their identical pages. */
export function getPagePath(sha256) {
  return `pages/${sha256}.png`;
}

export async function listLibrary({ database, clock }) {
  const documents = await listDocuments(database);
  const acknowledgementByTargetId = await getAcknowledgementsByTarget(database);
  const addAcknowledgement = (revision) => ({
    ...revision,
    acknowledgement: acknowledgementByTargetId.get(revision.id) ?? null,
  });
  return documents
    .map((document) => ({ ...document, revisions: document.revisions.map(addAcknowledgement) }))
    .map((document) => describeDocument(document, clock.now()));
}

/** Returns null if the document is not assigned. */
export async function getLibraryDocument(context, documentId) {
  return (await listLibrary(context)).find((document) => document.id === documentId) ?? null;
}

async function updateRemoval(context, documentId, isRemoved) {
  await setDocumentRemoved(context.database, documentId, isRemoved);
  context.notifyChanged(["Library"]);
  context.restartDownloads();
}

/** Starts the download, or retries a failed one, and returns without waiting for it. */
export async function requestDocumentDownload(context, documentId) {
  const document = await getLibraryDocument(context, documentId);
  context.downloadPolicy.permit(document?.revisions.map(({ id }) => id) ?? []);
  await updateRemoval(context, documentId, false);
}

/** Frees the document's files. It stays removed until the user asks for it again. */
export function removeDocumentFiles(context, documentId) {
  return updateRemoval(context, documentId, true);
}
