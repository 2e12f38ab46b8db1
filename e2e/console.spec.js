// A new organization's first day, and the loss of a device.

import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { BACKEND_DIRECTORY } from "../scripts/environment.mjs";
import { publishBulletin } from "./support/bulletins";
import { exportComplianceRecord } from "./support/compliance";
import { openDesktopPage } from "./support/desktop";
import { E2E_ENVIRONMENT } from "./support/environment.mjs";
import { expect, test } from "./support/fixtures";
import { waitForEmailedPath } from "./support/mail";
import { createPdf, publishDocument } from "./support/publishing";
import { signInAndConnect } from "./support/push";
import { signInAndDownload, signInToConsole } from "./support/signIn";

const ACCOUNT = { organizationCode: "PETREL", password: "a first day at petrel" };
const BULLETIN = { title: "Stand 12 is closed", level: "Caution", text: "Use stand 14." };
const CREW_LIST = [
  "\uFEFFPetrel Air crew;;;;",
  "",
  "NAME;USERNAME;EMAIL;CREW ROLE;BASE",
  "Ana Ruiz;a.ruiz;ana@petrel.example;Captain;Bergen",
  "Bjørn Dahl;b.dahl;bjorn@petrel.example;Captain;Bergen",
  "Chloé Roux;c.roux;chloe@petrel.example;First Officer;Oslo",
].join("\r\n");

/** Runs the operator's command, and returns the path of the administrator's password link. */
async function createOrganization() {
  const { stdout } = await promisify(execFile)(
    "poetry",
    [
      ...["run", "python", "manage.py", "create_organization"],
      ...["--name", "Petrel Air", "--code", ACCOUNT.organizationCode],
      ...["--admin-username", "i.costa", "--admin-name", "Ines Costa"],
      ...["--admin-email", "ines@petrel.example"],
    ],
    { cwd: BACKEND_DIRECTORY, env: { ...process.env, ...E2E_ENVIRONMENT } },
  );
  return new URL(stdout.match(/http\S+/)[0]).pathname;
}

async function choosePassword(page, linkPath) {
  await page.goto(linkPath);
  await page.getByLabel("New password").first().fill(ACCOUNT.password);
  await page.getByLabel("New password again").fill(ACCOUNT.password);
  await page.getByRole("button", { name: "Set password" }).click();
  await expect(page.getByRole("heading", { name: "Your password is set" })).toBeVisible();
}

async function importCrew(page) {
  await page.goto("/console/accounts/user/");
  await page.getByRole("link", { name: "Import from CSV" }).click();
  await page
    .locator("input[name=file]")
    .setInputFiles({ name: "crew.csv", mimeType: "text/csv", buffer: Buffer.from(CREW_LIST) });
  await page.getByRole("button", { name: "Preview" }).click();
  await page.getByRole("button", { name: "Import 3 accounts" }).click();
  await expect(page.getByText("Imported crew.csv: 3 added")).toBeVisible();
}

test("a new organization imports crew, publishes, and exports an acknowledgement", async ({
  browser,
  device,
}) => {
  test.slow();
  const consolePage = await openDesktopPage(browser);

  await test.step("create the organization", async () => {
    await choosePassword(consolePage, await createOrganization());
    await signInToConsole(consolePage, { ...ACCOUNT, username: "i.costa" });
  });

  await test.step("import the crew", () => importCrew(consolePage));

  await test.step("publish a manual and a bulletin", async () => {
    const pdf = await createPdf(browser, ["<h1>General</h1>"]);
    await publishDocument(consolePage, { title: "Petrel Operations Manual", pdf });
    await publishBulletin(consolePage, BULLETIN);
  });

  await test.step("a captain accepts the invitation and acknowledges the bulletin", async () => {
    const invitationPath = await waitForEmailedPath("ana@petrel.example");
    await choosePassword(await openDesktopPage(browser), invitationPath);
    await signInAndDownload(device.page, { ...ACCOUNT, username: "a.ruiz" });
    await device.page.getByRole("button", { name: BULLETIN.title }).click();
    await device.page.getByRole("button", { name: "Acknowledge", exact: true }).click();
    await expect(device.page.getByText("It is in your company's record.")).toBeVisible();
  });

  await test.step("the console shows the manual on her device", async () => {
    await consolePage.goto("/console/accounts/devicetoken/");
    await consolePage.locator("#result_list tbody a").first().click();
    await expect(async () => {
      await consolePage.reload();
      const row = consolePage.getByRole("row", { name: /Petrel Operations Manual/ });
      await expect(row).toContainText("Current", { timeout: 1000 });
    }).toPass();
  });

  await test.step("the export has who acknowledged and who did not", async () => {
    const [, ...rows] = (await exportComplianceRecord(consolePage)).trim().split("\r\n");
    expect(rows.sort()).toEqual([
      expect.stringMatching(/^"Ana Ruiz",.*"Stand 12 is closed".*"Acknowledged"/),
      expect.stringMatching(/^"Bjørn Dahl",.*"Stand 12 is closed".*"Outstanding"/),
    ]);
  });
});

test("a connected device signs out when the console revokes it", async ({
  consolePage,
  device,
}) => {
  await signInAndConnect(device.page);
  await consolePage.goto("/console/accounts/devicetoken/?q=Okafor");
  await consolePage.locator("#result_list tbody a").first().click();

  await consolePage.getByText("Revoke device").click();
  await consolePage.getByRole("button", { name: "Revoke now" }).click();

  await expect(device.page.getByText("This device was signed out")).toBeVisible();
});
