import { randomUUID } from "node:crypto";

import {
  deleteAttachment,
  deleteReport,
  getAttachmentUrl,
  getReports,
  postAttachment,
  postMessage,
  putReport,
} from "@/api/reports.api";
import { EMPTY_CONTENT } from "@/utils/reports/content";
import { ONE_PIXEL_JPEG } from "@test/factories/photos";

import { openContractServer, openFileStore } from "./contractServer";

const SUBMISSION = {
  narrative: "The holding point sign was unlit.",
  eventAt: "2099-01-01T10:00:00.000Z",
  submittedAt: "2099-01-01T11:00:00.000Z",
};

let server, api, id, fileStore;

beforeEach(async () => {
  server = await openContractServer();
  api = await server.signIn();
  id = randomUUID();
  fileStore = openFileStore();
});

function save(fields, client = api) {
  const defaults = { mutationId: randomUUID(), baseVersion: 0, submittedAt: null };
  return putReport(client, id, { ...EMPTY_CONTENT, ...defaults, ...fields });
}

async function upload(key, bytes = ONE_PIXEL_JPEG) {
  await fileStore.writeBytes("photo", bytes);
  return postAttachment(api, id, { key, fileStore, path: "photo" });
}

const pullReport = async () => (await getReports(api, null)).items.find((item) => item.id === id);
const createMessage = () => ({
  id: randomUUID(),
  body: "Five hours",
  sentAt: SUBMISSION.submittedAt,
});

test("a draft keeps invalid content exactly as sent", async () => {
  const content = {
    narrative: " =1 <script>😀\n",
    dutyHoursText: " 25,5 ",
    tripNumber: "1".repeat(30),
  };

  await save(content);

  expect(await pullReport()).toMatchObject({
    ...content,
    status: "draft",
    version: 1,
    reference: "",
    messages: [],
    identityReveals: [],
  });
});

test("a replayed save returns the version that it made", async () => {
  const mutationId = randomUUID();
  await save({ mutationId });
  await save({ baseVersion: 1, narrative: "Later" });

  expect(await save({ mutationId })).toMatchObject({ savedVersion: 1, version: 2 });
});

test.each([
  ["version_conflict", () => save({ baseVersion: 1 })],
  ["report_submitted", () => save({ baseVersion: 1, ...SUBMISSION })],
  ["report_deleted", () => deleteReport(api, id, 1)],
])("a stale save gets %s with the current report", async (code, changeReport) => {
  await save();
  await changeReport();

  await expect(save({ baseVersion: 1 })).rejects.toMatchObject({
    status: 409,
    code,
    body: { report: { id, version: 2 } },
  });
});

test("a submission is validated against the device's time", async () => {
  expect(await save({ ...SUBMISSION, dutyHoursText: "7,5" })).toMatchObject({
    status: "submitted",
    dutyHours: 7.5,
    reference: expect.stringMatching(/^\w{4}-\w{2}$/),
    receivedAt: expect.any(String),
  });
});

test("an invalid submission is refused", async () => {
  await expect(save({ ...SUBMISSION, dutyHoursText: "25" })).rejects.toMatchObject({
    status: 400,
    code: "invalid",
  });
});

test("a deleted draft is a tombstone", async () => {
  await save({ narrative: "Private" });

  await deleteReport(api, id, 1);

  expect(await pullReport()).toMatchObject({ isDeleted: true, narrative: "" });
});

test("another user's report is not found", async () => {
  await save();

  await expect(save({}, await server.signIn("cabin"))).rejects.toMatchObject({ status: 404 });
});

test("a replayed upload stores one photo, which downloads with its hash", async () => {
  const key = randomUUID();
  await save();

  await upload(key);
  await upload(key);
  await api.download(fileStore, { url: getAttachmentUrl(id, key), path: "download" });

  const sha256 = await fileStore.getSha256("download");
  expect(await pullReport()).toMatchObject({ version: 1, attachments: [{ key, sha256 }] });
});

test("an upload that is no image is refused", async () => {
  await save();

  await expect(upload(randomUUID(), Buffer.from("text"))).rejects.toMatchObject({
    code: "unsupported_photo",
  });
});

test("a removed photo is not restored by a replayed upload", async () => {
  const key = randomUUID();
  await save();
  await upload(key);

  await deleteAttachment(api, id, key);
  await upload(key);

  expect((await pullReport()).attachments).toEqual([]);
});

test("a replayed message is stored once", async () => {
  const message = createMessage();
  await save(SUBMISSION);

  await postMessage(api, id, message);
  await postMessage(api, id, message);

  expect((await pullReport()).messages).toMatchObject([{ id: message.id, author: "reporter" }]);
});

test("a draft takes no message", async () => {
  await save();

  await expect(postMessage(api, id, createMessage())).rejects.toMatchObject({
    code: "report_not_submitted",
  });
});
