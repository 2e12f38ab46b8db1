// A PDF goes from the console, through the Celery worker, to a crew member's library.

import { expect, test } from "./support/fixtures";
import {
  createDocument,
  createPdf,
  openUploadForm,
  publishOpenRevision,
  uploadRevision,
} from "./support/publishing";
import { getCredentials, signInToApp } from "./support/signIn";

const GRAPHIC_WITHOUT_TEXT = '<div style="border: 40px solid gray; height: 200px"></div>';

test("a published PDF appears in the library of its audience", async ({
  browser,
  consolePage,
  device,
}) => {
  const pdf = await createPdf(browser, ["<h1>Door arming</h1>", GRAPHIC_WITHOUT_TEXT]);
  await createDocument(consolePage, { title: "Cabin Manual", code: "CM", roles: ["Cabin crew"] });
  await uploadRevision(consolePage, { pdf, version: "3" });

  await expect(consolePage.getByText("Page 2 is a scan or has no text")).toBeVisible({
    timeout: 60_000,
  });
  const preview = consolePage.getByRole("img", { name: "Page 1" });
  await preview.scrollIntoViewIfNeeded();
  await expect(preview).not.toHaveJSProperty("naturalWidth", 0);
  await publishOpenRevision(consolePage);

  await signInToApp(device.page, getCredentials("cabin"));
  await device.relaunch("/library");
  await expect(device.page.getByText("Cabin Manual").first()).toBeVisible();
});

test("a truncated PDF is refused and the form keeps its text", async ({ browser, consolePage }) => {
  const pdf = await createPdf(browser, ["<h1>Door arming</h1>"]);
  await openUploadForm(consolePage, "M200 QRH");

  await uploadRevision(consolePage, {
    pdf: { ...pdf, buffer: pdf.buffer.subarray(0, -500) },
    version: "15",
    summary: "New door drill.",
  });

  await expect(consolePage.getByText("The PDF is truncated")).toBeVisible();
  await expect(consolePage.getByRole("textbox", { name: /^Summary of changes/ })).toHaveValue(
    "New door drill.",
  );
});
