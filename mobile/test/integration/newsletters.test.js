import { listNewsletters, markNewsletterRead } from "@/services/newsletters.service";
import { createSignedInDevice, createTestDevice } from "@test/testDevice";

async function readNewsletter() {
  const device = await createSignedInDevice((server) => server.publishNewsletter());
  const [newsletter] = device.server.listNewsletters();
  await device.call(markNewsletterRead, newsletter.id);
  await device.waitForSync();
  return { device, server: device.server, newsletter };
}

test("the read state reaches the user's other device", async () => {
  const { server } = await readNewsletter();
  const tablet = await createTestDevice({ server });

  await tablet.signIn();

  expect(await tablet.call(listNewsletters)).toMatchObject([{ readAt: expect.any(String) }]);
});

test("a correction replaces the content and keeps the read state", async () => {
  const { device, server, newsletter } = await readNewsletter();

  server.publishNewsletter({ ...newsletter, title: "Corrected" });
  await device.sync();

  expect(await device.call(listNewsletters)).toMatchObject([
    { title: "Corrected", readAt: expect.any(String) },
  ]);
});

test("a withdrawn newsletter is removed", async () => {
  const { device, server, newsletter } = await readNewsletter();

  server.withdrawNewsletter(newsletter);
  await device.sync();

  expect(await device.call(listNewsletters)).toEqual([]);
});

test("a read state that the server lost is sent again", async () => {
  const { device, server } = await readNewsletter();
  server.deleteNewsletterReads();

  await device.sync();

  expect(server.listNewsletterReads()).toHaveLength(1);
});
