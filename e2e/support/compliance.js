// Reads the compliance record through the console.
import { readFile } from "node:fs/promises";

/** Downloads the whole record and returns the CSV text. */
export async function exportComplianceRecord(consolePage) {
  await consolePage.getByRole("link", { name: "Compliance record" }).first().click();
  await consolePage.getByRole("link", { name: "All assignments" }).click();
  const downloadPromise = consolePage.waitForEvent("download");
  await consolePage.getByRole("link", { name: "Export CSV" }).click();
  return readFile(await (await downloadPromise).path(), "utf8");
}
