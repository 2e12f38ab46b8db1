// Revisions and bulletins, from their notification to the acknowledgement in the compliance record.

import { publishBulletin } from "./support/bulletins";
import { queryDatabase } from "./support/database.mjs";
import { expect, test } from "./support/fixtures";
import {
  launchWithPushOptions,
  listNotifications,
  signInAndConnect,
  signInAndSync,
  tapNotification,
} from "./support/push";
import { signInAndDownload } from "./support/signIn";

const BULLETIN_TITLE = "Lithium battery fire in cabin";
const URGENT_BULLETIN = { title: "Volcanic ash over Iceland", text: "Avoid the published area." };

function listAcknowledgements() {
  return queryDatabase("SELECT * FROM compliance_acknowledgement");
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

test("an offline acknowledgement is queued, then recorded with the device time", async ({
  device,
}) => {
  const { page } = device;
  await signInAndDownload(page);
  await page.getByRole("button", { name: /Operations Manual Part A Rev 22/ }).click();
  await expect(getButton(page, "Open revision")).toBeEnabled();
  await device.goOffline();
  await getButton(page, "Open revision").click();
  await expect(page.getByText("Rev 22 awaits your acknowledgement")).toBeVisible();
  await getButton(page, "Back").click();

  const deviceTime = new Date(Date.now() - 3 * 60 * 60 * 1000);
  await page.clock.setFixedTime(deviceTime);
  await getButton(page, "Acknowledge").click();
  await expect(page.getByText("Queued. Sends when you are online.")).toBeVisible();
  await page.clock.setSystemTime(new Date());
  await getButton(page, "Back").click();

  await expect(getButton(page, "Sync status: 1 queued")).toBeVisible();
  expect(await listAcknowledgements()).toEqual([]);

  await device.goOnline();

  await expect(getButton(page, "Sync status: Synced")).toBeVisible();
  expect(await listAcknowledgements()).toMatchObject([
    { target_type: "revision", acked_at: deviceTime },
  ]);
});

test("a bulletin can be acknowledged only after both required items are ticked", async ({
  device: { page },
}) => {
  const requiredItems = page.getByRole("checkbox", { name: /Required/ });
  await signInAndDownload(page);
  await page.getByRole("button", { name: BULLETIN_TITLE }).click();
  await expect(requiredItems).toHaveCount(2);

  await requiredItems.first().click();
  await expect(page.getByText("Tick 1 more required item to acknowledge")).toBeVisible();
  await expect(getButton(page, "Acknowledge")).toBeDisabled();

  await requiredItems.last().click();
  await getButton(page, "Acknowledge").click();

  await expect(page.getByText("It is in your company's record.")).toBeVisible();
  const [acknowledgement] = await listAcknowledgements();
  expect(acknowledgement.checked_item_ids).toHaveLength(2);
});

test("a bulletin published in the console appears in a connected app with no refresh", async ({
  consolePage,
  device,
}) => {
  await signInAndConnect(device.page);

  await publishBulletin(consolePage, URGENT_BULLETIN);

  await expect(device.page.getByRole("button", { name: URGENT_BULLETIN.title })).toBeVisible();
});

test("tapping the notification of an urgent bulletin opens its detail", async ({
  consolePage,
  device: { page },
}) => {
  await signInAndConnect(page);
  await publishBulletin(consolePage, URGENT_BULLETIN);
  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([{ title: "Critical bulletin", body: URGENT_BULLETIN.title, isUrgent: true }]);

  await tapNotification(page, URGENT_BULLETIN.title);

  await expect(page.getByText(URGENT_BULLETIN.text)).toBeVisible();
});

test("a tap that launches the app opens a bulletin that has not synced yet", async ({
  consolePage,
  device: { page },
}) => {
  await signInAndConnect(page);
  await page.goto("about:blank");
  await publishBulletin(consolePage, URGENT_BULLETIN);
  const [, id] = consolePage.url().match(/bulletin\/([^/]+)\//);

  await launchWithPushOptions(page, { launchTarget: { type: "bulletin", id } });

  await expect(page.getByText(URGENT_BULLETIN.text)).toBeVisible();
});

test("the background task raises the notification when the socket is silent", async ({
  consolePage,
  device: { page },
}) => {
  await expect(getButton(page, "Sign in")).toBeVisible();
  await page.routeWebSocket(/events$/, () => {});
  await page.reload();
  await signInAndSync(page);
  await publishBulletin(consolePage, URGENT_BULLETIN);

  await page.evaluate(() => globalThis.crewbinder.backgroundTask.run());

  expect(await listNotifications(page)).toMatchObject([{ body: URGENT_BULLETIN.title }]);
});
