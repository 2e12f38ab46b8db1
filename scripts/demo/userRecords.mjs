// What the demo user has already done. It goes through the app's services and the outbox, because
// only the app can compute the anchor of a note or a tab.

import { getOutline } from "@/db/manifest.repository";
import { countItems } from "@/db/outbox.repository";
import { findPageText } from "@/db/pageText.repository";
import { acknowledgeTarget } from "@/services/acknowledgements.service";
import { createAnnotation } from "@/services/annotations/annotations.service";
import { createTab } from "@/services/annotations/tabs.service";
import { listBulletins, markBulletinRead } from "@/services/bulletins.service";
import { listLibrary } from "@/services/library.service";
import { flushOutbox } from "@/services/sync/flush.service";
import { completeLesson, listCourses } from "@/services/training/courses.service";
import { getWordsInRange, listPageWords } from "@/utils/text/pageWords";

import { openDevice, pullAndDownload } from "./device.mjs";

// By document code. A tab names a heading of the outline. An annotation quotes text of one page,
// and is a highlight unless it has a body.
const MARKS_BY_CODE = {
  QRH: {
    tabs: [
      { heading: "Emergency Descent", label: "Descent", color: "violet" },
      { heading: "Engine Fire", label: "Engine Fire", color: "blue" },
      { heading: "Evacuation", label: "Evacuation", color: "teal" },
    ],
    annotations: [
      { quote: "Boxed items are memory items" },
      {
        quote: "the time of useful consciousness",
        body: "Asked at my last line check. Masks first, before any call.",
      },
    ],
  },
  SOP: {
    tabs: [
      { heading: "Rejected Take-off", label: "RTO", color: "indigo" },
      { heading: "Go-around", label: "Go-around", color: "green" },
    ],
    annotations: [
      {
        quote: "Keep both engines running on slippery taxiways",
        body: "Lisbon stand 124 is uphill. Keep both running there too.",
      },
    ],
  },
  "OM-A": {
    tabs: [
      { heading: "Maximum Flight Duty Period", label: "Duty limits", color: "sky" },
      { heading: "Fuel Policy", label: "Fuel", color: "teal" },
      { heading: "Stabilized Approach", label: "Approach", color: "violet" },
    ],
    annotations: [
      { quote: "Holdover time starts when the final application of fluid begins." },
      // The next revision lowers this limit, so the note needs review.
      {
        quote: "Maximum crosswind on compacted snow is 20 kt.",
        body: "Oslo in winter: ask for the runway state early and brief this limit.",
      },
    ],
  },
};

const ACKNOWLEDGED_BULLETIN_LEVEL = "warning";

async function findHeadingPage({ database }, revision, heading) {
  const outline = await getOutline(database, revision.id);
  const entry = outline.find(({ title }) => title.endsWith(heading));
  if (!entry) throw new Error(`the outline of revision ${revision.version} lacks "${heading}"`);
  return entry.page;
}

async function findQuote({ database }, revision, quote) {
  for (let page = 1; page <= revision.pageCount; page += 1) {
    const pageText = await findPageText(database, revision.id, page);
    const start = pageText.text.replaceAll("\n", " ").indexOf(quote);
    if (start === -1) continue;
    const words = listPageWords(pageText);
    const quotedWords = getWordsInRange(words, { start, end: start + quote.length });
    const firstWord = words.indexOf(quotedWords[0]);
    return { page, range: { firstWord, lastWord: firstWord + quotedWords.length - 1 } };
  }
  throw new Error(`no page of revision ${revision.version} contains "${quote}"`);
}

async function addMarks(context, { id: documentId, code, currentRevision: revision }) {
  const { tabs = [], annotations = [] } = MARKS_BY_CODE[code] ?? {};
  const reference = { documentId, revisionId: revision.id };
  for (const { heading, ...appearance } of tabs) {
    const page = await findHeadingPage(context, revision, heading);
    await createTab(context, { ...reference, ...appearance, page });
  }
  for (const { quote, body } of annotations) {
    const location = await findQuote(context, revision, quote);
    await createAnnotation(context, { ...reference, ...location, body });
  }
}

async function acknowledgeBulletin(context) {
  const bulletins = await listBulletins(context);
  const { id } = bulletins.find(({ level }) => level === ACKNOWLEDGED_BULLETIN_LEVEL);
  await markBulletinRead(context, id);
  await acknowledgeTarget(context, { targetType: "bulletin", targetId: id });
}

export async function addUserRecords(deviceOptions) {
  const context = await openDevice(deviceOptions);
  await pullAndDownload(context);
  for (const document of await listLibrary(context)) await addMarks(context, document);
  await acknowledgeBulletin(context);
  const [course] = await listCourses(context);
  await completeLesson(context, { courseId: course.id, lessonId: course.lessons[0].id });

  await flushOutbox(context, async () => true);
  const unsentCount = await countItems(context.database);
  if (unsentCount > 0) throw new Error(`the server did not accept ${unsentCount} outbox items`);
}
