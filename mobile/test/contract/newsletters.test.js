import { randomUUID } from "node:crypto";

import { getNewsletterReads, getNewsletters, putNewsletterRead } from "@/api/newsletters.api";

import { openContractServer } from "./contractServer";

const READ_AT = "2027-01-05T10:00:00Z";

let api;
let newsletter;

beforeEach(async () => {
  api = await (await openContractServer()).signIn();
  [newsletter] = (await getNewsletters(api)).items;
});

test("a newsletter has the fields that its screen reads", () => {
  const text = expect.any(String);
  const number = expect.any(Number);

  expect(newsletter).toMatchObject({ subtitle: text, featuredBulletinIds: expect.any(Array) });
  expect(newsletter.articles[0]).toEqual({ id: text, heading: text, body: text });
  expect(newsletter.metrics[0]).toEqual({ id: text, label: text, value: number, unit: text });
  expect(newsletter.series[0]).toMatchObject({ id: text, name: text, chartTitle: text });
  expect(newsletter.series[0].points[0]).toEqual({ date: text, value: number });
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
