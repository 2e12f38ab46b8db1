// Creates documents and publishes PDFs through the console's own pages.

import { expect } from "@playwright/test";

const RENDERING_TIMEOUT_MS = 240_000;

/** Prints one A5 page for each HTML fragment. Returns a file for `uploadRevision`. */
export async function createPdf(browser, pageFragments) {
  const page = await browser.newPage();
  const sections = pageFragments.map(
    (html) => `<section style="break-after: page">${html}</section>`,
  );
  await page.setContent(`<body style="font: 16px sans-serif; margin: 40px">${sections.join("")}`);
  const buffer = await page.pdf({ format: "A5", outline: true, tagged: true });
  await page.close();
  return { name: "manual.pdf", mimeType: "application/pdf", buffer };
}

/** Creates a document. The console then shows the upload form of its first revision. */
export async function createDocument(
  consolePage,
  { title, code = "OM", type = "Manual", roles = ["Captain"] },
) {
  await consolePage.goto("/console/documents/document/add/");
  await consolePage.getByRole("textbox", { name: /^Title/ }).fill(title);
  await consolePage.getByRole("textbox", { name: /^Code/ }).fill(code);
  await consolePage.locator("select[name=type]").selectOption({ label: type });
  for (const role of roles) {
    await consolePage.getByRole("checkbox", { name: role }).check();
  }
  await consolePage.getByRole("button", { name: "Save", exact: true }).click();
  await consolePage.waitForURL(/revision\/add/);
}

/** Opens the upload form of an existing document. */
export async function openUploadForm(consolePage, title) {
  await consolePage.goto("/console/documents/document/");
  await consolePage.getByRole("link", { name: title, exact: true }).click();
  await consolePage.getByRole("link", { name: "Upload revision" }).click();
}

/** Submits the open upload form. `pdf` is a path or `{ name, mimeType, buffer }`. */
export async function uploadRevision(
  consolePage,
  {
    pdf,
    version = "1",
    effectiveDate = new Date().toISOString().slice(0, 10),
    summary = "First issue.",
    requiresAck = false,
  },
) {
  await consolePage.locator("input[name=pdf]").setInputFiles(pdf);
  await consolePage.getByRole("textbox", { name: /^Version/ }).fill(version);
  await consolePage.getByRole("textbox", { name: /^Effective date/ }).fill(effectiveDate);
  await consolePage.getByRole("textbox", { name: /^Summary of changes/ }).fill(summary);
  await consolePage.getByLabel("Crew must acknowledge it").setChecked(requiresAck);
  await consolePage.getByRole("button", { name: "Save", exact: true }).click();
}

/** Waits until the open revision is rendered, publishes it, and returns its id. */
export async function publishOpenRevision(consolePage) {
  await consolePage
    .getByRole("button", { name: "Publish", exact: true })
    .click({ timeout: RENDERING_TIMEOUT_MS });
  await consolePage.getByRole("button", { name: "Publish now" }).click();
  await expect(consolePage.getByText(/^Published by/)).toBeVisible();
  return consolePage.url().match(/revision\/([^/]+)\//)[1];
}

/** Publishes a new document. Takes the options of `createDocument` and `uploadRevision`. */
export async function publishDocument(consolePage, options) {
  await createDocument(consolePage, options);
  await uploadRevision(consolePage, options);
  return publishOpenRevision(consolePage);
}

/** Publishes a further revision of the document named `options.title`. */
export async function publishRevision(consolePage, options) {
  await openUploadForm(consolePage, options.title);
  await uploadRevision(consolePage, options);
  return publishOpenRevision(consolePage);
}
