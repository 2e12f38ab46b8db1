// The Safety tab: bulletins and newsletters.

import { signInToApp } from "../support/signIn";
import { captureDetail, goBack, openTab } from "./support/lists";
import {
  captureQueryStates,
  createQueryStatesStep,
  openRoute,
  tapButton,
  waitForText,
} from "./support/preview";
import { LONG_TEXT, LONG_TITLE, repeatItems, rewriteSnapshot } from "./support/snapshots";

const LITHIUM_BULLETIN = { row: /^Lithium battery fire in cabin/, text: "Checklist" };
const NEWSLETTER = { row: /Issue 42/, text: "Featured alerts" };

export async function tour(context) {
  const { page, capture } = context;
  await openTab(page, "Safety");
  await waitForText(page, "Icy stands at Oslo");
  await capture("bulletins");
  await captureDetail(context, "bulletin", LITHIUM_BULLETIN);
  await goBack(page);
  await openTab(page, /^Newsletters/);
  await captureDetail(context, "newsletter", NEWSLETTER);
}

function lengthenBulletin(bulletin) {
  const checklist = bulletin.checklist.map((item) => ({ ...item, text: LONG_TITLE }));
  return { ...bulletin, title: `${bulletin.title}: ${LONG_TITLE}`, checklist };
}

function lengthenNewsletter(newsletter) {
  return {
    ...newsletter,
    title: LONG_TITLE,
    metrics: newsletter.metrics.map((metric) => ({ ...metric, value: 1_234_567.8 })),
    series: newsletter.series.map((series) => ({
      ...series,
      name: `${series.name} ${LONG_TITLE}`,
    })),
    articles: newsletter.articles.map((article) => ({ ...article, body: `<p>${LONG_TEXT}</p>` })),
  };
}

export const states = {
  queries: createQueryStatesStep(tour, ["bulletin", "newsletter"]),

  async offline(context) {
    const { page, device, capture } = context;
    await signInToApp(page);
    await waitForText(page, "Synced");
    await device.goOffline();
    await openTab(page, "Safety");
    await captureDetail(context, "bulletin-text", { row: /^Unreliable GNSS/, text: "Flight crew" });
    await goBack(page);
    await tapButton(page, LITHIUM_BULLETIN.row);
    for (const name of [/^I know/, /^I have reviewed/]) {
      await page.getByRole("checkbox", { name }).tap();
    }
    await tapButton(page, "Acknowledge");
    await waitForText(page, /^Acknowledged /);
    await capture("bulletin-queued");
    await goBack(page);
    await capture("bulletins-offline");
    await openTab(page, /^Newsletters/);
    await capture("newsletters");
    await tapButton(page, NEWSLETTER.row);
    await page
      .getByRole("button", { name: /as a table$/ })
      .last()
      .tap();
    await capture("newsletter-table", { scrollTo: /^Chart$/ });
    await capture("newsletter-articles", { scrollTo: NEWSLETTER.text });
  },

  async empty({ page, capture }) {
    await rewriteSnapshot(page, "bulletins", () => []);
    await rewriteSnapshot(page, "newsletters", () => []);
    await signInToApp(page);
    await openTab(page, "Safety");
    await waitForText(page, "No bulletins");
    await capture("bulletins-empty");
    await captureQueryStates({ page, capture }, "bulletins");
    await openTab(page, "Newsletters");
    await capture("newsletters-empty");
    await openRoute(page, "/bulletins/withdrawn");
    await waitForText(page, "This bulletin is not available");
    await capture("bulletin-missing");
    await openRoute(page, "/newsletters/withdrawn");
    await waitForText(page, "This newsletter is not available");
    await capture("newsletter-missing");
  },

  async long(context) {
    const { page, capture } = context;
    await rewriteSnapshot(page, "bulletins", (items) =>
      repeatItems(items.map(lengthenBulletin), 40),
    );
    await rewriteSnapshot(page, "newsletters", (items) => items.map(lengthenNewsletter));
    await signInToApp(page);
    await openTab(page, "Safety");
    await waitForText(page, /^40 bulletins/);
    await capture("bulletins-long");
    await captureDetail(context, "bulletin-long", LITHIUM_BULLETIN);
    await goBack(page);
    await openTab(page, /^Newsletters/);
    await captureDetail(context, "newsletter-long", NEWSLETTER);
  },
};
