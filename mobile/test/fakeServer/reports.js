// The fake server's safety reports, with what the desktop page and the Safety Department do to them.
import { randomUUID } from "node:crypto";

import { EMPTY_CONTENT, extractContent, MAX_PHOTO_COUNT } from "@/utils/reports/content";
import { parseDutyHours, validateReply, validateReport } from "@/utils/reports/validation";

import { calculateSha256 } from "../factories/revisionContent";
import {
  respondWithBytes,
  respondWithError,
  respondWithJson,
  respondWithNoContent,
  respondWithSnapshot,
} from "./responses";

const getNow = () => new Date().toISOString();

function createReport(id, userId) {
  return {
    ...EMPTY_CONTENT,
    ...{ id, userId, status: "draft", isDeleted: false, version: 0, reference: "", outcome: "" },
    ...{ submittedAt: null, receivedAt: null, reviewStartedAt: null, closedAt: null },
    ...{ attachments: [], messages: [], identityReveals: [] },
  };
}

function parseMultipart({ rawBody, headers }) {
  const boundary = /boundary=(.+)/.exec(headers["content-type"])[1];
  const parts = rawBody.toString("latin1").split(`--${boundary}`).slice(1, -1);
  const entries = parts.map((part) => /name="(\w+)".*?\r\n\r\n(.*)\r\n$/s.exec(part).slice(1));
  return Object.fromEntries(entries);
}

export function installReports(server) {
  const reportById = new Map();
  const savedVersionByMutationId = new Map();
  const photoBytesByKey = new Map();

  function saveVersion(report, changes, updatedFrom) {
    Object.assign(report, changes, { updatedFrom, updatedAt: getNow() });
    report.version += 1;
    report.dutyHours = parseDutyHours(report.dutyHoursText).hours;
    if (report.submittedAt) {
      Object.assign(report, { status: "submitted", reference: "7K2M-Q9", receivedAt: getNow() });
    }
    reportById.set(report.id, report);
    return report;
  }

  const deleteDraft = (report, updatedFrom) =>
    saveVersion(report, { ...EMPTY_CONTENT, attachments: [], isDeleted: true }, updatedFrom);

  function addAttachment(report, key, bytes) {
    photoBytesByKey.set(key, bytes);
    report.attachments.push({ key, byteCount: bytes.length, sha256: calculateSha256(bytes) });
  }

  function addMessage(report, fields) {
    report.messages.push({ reportId: report.id, receivedAt: getNow(), ...fields });
    return report.messages.at(-1);
  }

  function findConflict(report, baseVersion = report.version) {
    const code =
      (report.isDeleted && "report_deleted") ||
      (report.status !== "draft" && "report_submitted") ||
      (baseVersion < report.version && "version_conflict");
    return code ? respondWithError(409, code, { report }) : null;
  }

  function addReportRoute(template, handler, { createsReport = false } = {}) {
    server.addRoute(template, (request) => {
      const { params, user } = request;
      const report =
        reportById.get(params.id) ?? (createsReport && createReport(params.id, user.id));
      if (report.userId !== user.id) return respondWithError(404, "not_found");
      return handler(report, request);
    });
  }

  function handleSave(report, { body }) {
    const { mutationId, baseVersion, submittedAt } = body;
    if (!savedVersionByMutationId.has(mutationId)) {
      const conflict = findConflict(report, baseVersion);
      if (conflict) return conflict;
      const fields = submittedAt ? validateReport(body, new Date(submittedAt)) : {};
      if (Object.keys(fields).length > 0) return respondWithError(400, "invalid", { fields });
      saveVersion(report, { ...extractContent(body), submittedAt }, "mobile");
      savedVersionByMutationId.set(mutationId, report.version);
    }
    return respondWithJson({ ...report, savedVersion: savedVersionByMutationId.get(mutationId) });
  }

  function handleDeletion(report, { query }) {
    const conflict = !report.isDeleted && findConflict(report, Number(query.baseVersion));
    if (conflict) return conflict;
    deleteDraft(report, "mobile");
    return respondWithNoContent();
  }

  function handleUpload(report, request) {
    const { key, file } = parseMultipart(request);
    if (photoBytesByKey.has(key)) return respondWithJson({ key });
    const conflict = findConflict(report);
    if (conflict) return conflict;
    if (!/^(\xff\xd8\xff|\x89PNG)/.test(file)) return respondWithError(400, "unsupported_photo");
    if (report.attachments.length >= MAX_PHOTO_COUNT) {
      return respondWithError(400, "too_many_photos");
    }
    addAttachment(report, key, Buffer.from(file, "latin1"));
    return respondWithJson({ key }, 201);
  }

  function handlePhotoRemoval(report, { params }) {
    if (report.status !== "draft") return findConflict(report);
    report.attachments = report.attachments.filter(({ key }) => key !== params.key);
    // The key stays known, so that an upload still in transit stores nothing.
    photoBytesByKey.set(params.key, null);
    return respondWithNoContent();
  }

  function handleMessage(report, { body }) {
    const storedMessage = report.messages.find(({ id }) => id === body.id);
    if (storedMessage) return respondWithJson(storedMessage);
    if (validateReply(body.body)) return respondWithError(400, "invalid");
    const code = { closed: "report_closed", draft: "report_not_submitted" }[report.status];
    if (code) return respondWithError(409, code, { report });
    return respondWithJson(addMessage(report, { ...body, author: "reporter" }), 201);
  }

  const listUserReports = (user) =>
    [...reportById.values()].filter(({ userId }) => userId === user.id);

  server.addRoute("GET /reports", (request) =>
    respondWithSnapshot(request, listUserReports(request.user)),
  );
  addReportRoute("PUT /reports/:id", handleSave, { createsReport: true });
  addReportRoute("DELETE /reports/:id", handleDeletion, { createsReport: true });
  addReportRoute("POST /reports/:id/attachments", handleUpload);
  addReportRoute("DELETE /reports/:id/attachments/:key", handlePhotoRemoval);
  addReportRoute("GET /reports/:id/attachments/:key", (_report, { params }) =>
    respondWithBytes(photoBytesByKey.get(params.key), "image/jpeg"),
  );
  addReportRoute("POST /reports/:id/messages", handleMessage);

  const updateReport = (id, changes) => Object.assign(reportById.get(id), changes);

  return {
    listReports: () => listUserReports(server.user).filter(({ isDeleted }) => !isDeleted),
    getReport: (id) => reportById.get(id),
    /** Saves on the desktop page. With `submittedAt` among `changes`, it also submits. */
    saveDesktopDraft: ({ id = randomUUID(), ...changes }) =>
      saveVersion(reportById.get(id) ?? createReport(id, server.user.id), changes, "console"),
    deleteDesktopDraft: (id) => deleteDraft(reportById.get(id), "console"),
    addDesktopPhoto: (id, bytes) =>
      addAttachment(reportById.get(id), randomUUID(), Buffer.from(bytes)),
    replyToReport: (id, body) =>
      addMessage(reportById.get(id), {
        id: randomUUID(),
        author: "safety",
        body,
        sentAt: getNow(),
      }),
    startReview: (id) => updateReport(id, { status: "under_review", reviewStartedAt: getNow() }),
    closeReport: (id, outcome) =>
      updateReport(id, { status: "closed", outcome, closedAt: getNow() }),
    revealReporter: (id, reveal) =>
      reportById
        .get(id)
        .identityReveals.push({ id: randomUUID(), revealedAt: getNow(), ...reveal }),
    /** Forgets every report, as a restore from an older backup does. */
    deleteReportRecords: () =>
      [reportById, savedVersionByMutationId, photoBytesByKey].forEach((map) => map.clear()),
  };
}
