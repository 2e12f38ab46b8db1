// Composes and publishes a bulletin through the console's own forms.

import { publishFromPreview, saveForm } from "./publications";

/** Publishes to captains. `checklist` holds the texts of required items. */
export async function publishBulletin(page, { title, level = "Critical", text, checklist = [] }) {
  await page.goto("/console/bulletins/bulletin/add/");
  await page.getByLabel("Title").fill(title);
  await page.getByLabel(/^\s*Level/).selectOption(level);
  await page.getByLabel("Captain").check();
  await page.locator("trix-editor:visible").pressSequentially(text);
  for (const [index, itemText] of checklist.entries()) {
    await page.getByText("Add another Checklist item").click();
    await page.locator(`#id_checklist-${index}-text`).fill(itemText);
  }
  await saveForm(page);
  await publishFromPreview(page, title);
}
