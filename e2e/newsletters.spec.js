import { expect, test } from "./support/fixtures";
import { publishNewsletter } from "./support/newsletters";
import { saveForm } from "./support/publications";
import { signInAndDownload } from "./support/signIn";

const FEATURED_TITLE = "Icy stands at Oslo";

test("a newsletter from the console is read offline", async ({ consolePage, device }) => {
  const { page } = device;
  const points = [
    { date: "2026-11-01", value: -2.5 },
    { date: "2026-12-01", value: 4 },
  ];
  await publishNewsletter(consolePage, {
    title: "Ramp Review",
    articles: [{ heading: "From the ramp", text: "Chocks go in first." }],
    metrics: [{ label: "Ground incidents", value: 3 }],
    series: [{ name: "Change in reports", points }],
    featuredBulletins: [FEATURED_TITLE],
  });
  await signInAndDownload(page);
  await page.getByRole("tab", { name: "Safety" }).click();
  await page.getByRole("tab", { name: /^Newsletters/ }).click();
  const row = page.getByRole("button", { name: /^Ramp Review/ });
  await expect(row).toContainText("Unread");
  await device.goOffline();

  await row.click();

  await expect(page.getByText("Chocks go in first.")).toBeVisible();
  await expect(page.getByLabel("Ground incidents: 3")).toBeVisible();
  const chart = page.getByRole("img", { name: /^Change in reports: from -2\.5/ });
  await expect(chart.locator("circle")).toHaveCount(points.length);
  await page.getByRole("button", { name: "Show Change in reports as a table" }).click();
  await expect(page.getByRole("cell", { name: "-2.5" })).toBeVisible();

  await page.getByRole("button", { name: FEATURED_TITLE }).click();
  await expect(page.getByRole("heading", { name: FEATURED_TITLE })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("Chocks go in first.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(row).not.toContainText("Unread");
});

test("editing a newsletter keeps its paragraphs apart", async ({ consolePage }) => {
  await consolePage.goto("/console/newsletters/newsletter/");
  await consolePage.getByRole("link", { name: "Safety Matters" }).click();
  await consolePage.getByRole("link", { name: "Edit" }).click();
  await expect(consolePage.locator("trix-editor").first()).toContainText("More of you reported");

  await saveForm(consolePage);

  await expect(consolePage.locator(".rich-text").first().locator("p")).toHaveCount(2);
});
