// What the server must hold of each report, and the check that it does.
import assert from "node:assert/strict";

import { listReports } from "@/services/reports/reports.service";

import { assertDevicesAgree, assertSameMembers, fetchItems } from "../assertions";

class ReportModel {
  /** The narratives that no writer has seen and then replaced, deleted or chosen against. */
  texts = new Set();
  submittedTexts = new Set();
  /** "attached", "removed", or "abandoned": its user gave it up, and it may have been uploaded. */
  photoStateByKey = new Map();
  messageBodies = new Set();
  /** Replies that their device showed as refused. */
  refusedBodies = new Set();

  replaceText(seenText, text) {
    this.texts.delete(seenText);
    this.texts.add(text);
  }

  abandonPhotos(photos) {
    photos.forEach(({ key }) => this.photoStateByKey.set(key, "abandoned"));
  }
}

export function getReportModel({ reportById }, reportId) {
  if (!reportById.has(reportId)) reportById.set(reportId, new ReportModel());
  return reportById.get(reportId);
}

export async function fetchReports(api) {
  const reports = (await fetchItems(api, "reports")).filter(({ isDeleted }) => !isDeleted);
  return reports.sort((a, b) => a.narrative.localeCompare(b.narrative));
}

function verifyReport({ id, narrative, status, attachments, messages }, expected) {
  assertSameMembers([narrative], expected.texts, `narrative of report ${id}`);
  const isSubmitted = status !== "draft";
  assert.equal(isSubmitted, expected.submittedTexts.has(narrative), `report ${id} is ${status}`);

  // A removal that arrives after the submission leaves the photo in the report.
  const optionalStates = isSubmitted ? ["abandoned", "removed"] : ["abandoned"];
  const keys = attachments
    .map(({ key }) => key)
    .filter((key) => !optionalStates.includes(expected.photoStateByKey.get(key)));
  const expectedKeys = [...expected.photoStateByKey.keys()].filter(
    (key) => expected.photoStateByKey.get(key) === "attached",
  );
  assertSameMembers(keys, expectedKeys, `photos of report ${id}`);

  const bodies = [...messages.map(({ body }) => body), ...expected.refusedBodies];
  assertSameMembers(bodies, expected.messageBodies, `messages of report ${id}`);
}

function describeReport({ id, narrative, status, attachments, messages }) {
  const keys = attachments.map(({ key }) => key).sort();
  return [id, narrative, status, keys, messages.map(({ body }) => body)];
}

async function readDevice(context) {
  return (await listReports(context)).map((report) =>
    describeReport({
      ...report,
      ...report.content,
      attachments: report.photos.filter(({ uri }) => uri),
      messages: report.messages.filter(({ state }) => state !== "refused"),
    }),
  );
}

export async function verifyReports({ model, api, contexts }) {
  const reports = await fetchReports(api);
  const expectedIds = [...model.reportById.keys()].filter(
    (id) => model.reportById.get(id).texts.size > 0,
  );
  assertSameMembers(
    reports.map(({ id }) => id),
    expectedIds,
    "reports on the server",
  );
  reports.forEach((report) => verifyReport(report, model.reportById.get(report.id)));
  await assertDevicesAgree(contexts, readDevice, reports.map(describeReport), "reports");
}
