import { randomUUID } from "node:crypto";

import { getNewsletterReads, getNewsletters, putNewsletterRead } from "@/api/newsletters.api";

import { openContractServer } from "./contractServer";

const STRING = expect.any(String);
const NUMBER = expect.any(Number);
const READ_AT = "2027-01-05T10:00:00Z";

let api;
let newsletter;

beforeEach(async () => {
  api = await (await openContractServer()).signIn();
  [newsletter] = (await getNewsletters(api)).items;
});

test("a newsletter has the fields that its screen reads", () => {
  expect(newsletter).toMatchObject({ subtitle: STRING, featuredBulletinIds: expect.any(Array) });
  expect(newsletter.articles[0]).toEqual({ id: STRING, heading: STRING, body: STRING });
  expect(newsletter.metrics[0]).toEqual({ id: STRING, label: STRING, value: NUMBER, unit: STRING });
  expect(newsletter.series[0]).toMatchObject({ id: STRING, name: STRING, chartTitle: STRING });
  expect(newsletter.series[0].points[0]).toEqual({ date: STRING, value: NUMBER });
});

test("the earliest readAt is kept", async () => {
  await putNewsletterRead(api, newsletter.id, { readAt: READ_AT });
  await putNewsletterRead(api, newsletter.id, { readAt: "2027-01-06T10:00:00Z" });

  const [read] = (await getNewsletterReads(api)).items;

  expect(read.newsletterId).toBe(newsletter.id);
  expect(new Date(read.readAt)).toEqual(new Date(READ_AT));
});

test("reading an unknown newsletter is not_found", async () => {
  await expect(putNewsletterRead(api, randomUUID(), { readAt: READ_AT })).rejects.toMatchObject({
    code: "not_found",
  });
});
