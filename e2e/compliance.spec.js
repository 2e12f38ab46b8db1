// Acknowledgements of revisions and bulletins, from the device to the compliance record.

import { queryDatabase } from "./support/database.mjs";
import { expect, test } from "./support/fixtures";
import { signInToApp } from "./support/signIn";

const BULLETIN_TITLE = "Lithium battery fire in cabin";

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
  await signInToApp(page);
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
  await signInToApp(page);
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
