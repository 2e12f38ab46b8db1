// Composes and publishes a newsletter through the console's own forms.

import { chooseRoles, publishFromPreview, saveForm } from "./publications";

async function fillArticles(page, articles) {
  for (const [index, { heading, text }] of articles.entries()) {
    if (index > 0) await page.getByText("Add another Article").click();
    await page.locator(`#id_articles-${index}-heading`).fill(heading);
    await page.locator("trix-editor:visible").nth(index).pressSequentially(text);
  }
}

async function fillMetrics(page, metrics) {
  for (const [index, { label, value, unit = "" }] of metrics.entries()) {
    await page.getByText("Add another Metric").click();
    await page.locator(`#id_metrics-${index}-label`).fill(label);
    await page.locator(`#id_metrics-${index}-value`).fill(String(value));
    await page.locator(`#id_metrics-${index}-unit`).fill(unit);
  }
}

async function fillSeries(page, series) {
  for (const [index, { name, chartTitle = "", points }] of series.entries()) {
    await page.getByText("Add another Series").click();
    await page.locator(`#id_series-${index}-name`).fill(name);
    await page.locator(`#id_series-${index}-chart_title`).fill(chartTitle);
    const lines = points.map(({ date, value }) => `${date}\t${value}`);
    await page.locator(`#id_series-${index}-points`).fill(lines.join("\n"));
  }
}

/** Returns the newsletter's id. `featuredBulletins` holds the titles of published bulletins. */
export async function publishNewsletter(page, newsletter) {
  const { title, subtitle = "", roles = ["Captain"], featuredBulletins = [] } = newsletter;
  await page.goto("/console/newsletters/newsletter/add/");
  await page.locator("#id_title").fill(title);
  await page.locator("#id_subtitle").fill(subtitle);
  for (const bulletinTitle of featuredBulletins) {
    await page.getByRole("checkbox", { name: bulletinTitle }).check();
  }
  await chooseRoles(page, roles);
  await fillArticles(page, newsletter.articles);
  await fillMetrics(page, newsletter.metrics ?? []);
  await fillSeries(page, newsletter.series ?? []);
  await saveForm(page);
  return publishFromPreview(page, title);
}
