import * as fc from "fast-check";

import { addPageValues, createAnchor, locateAnchor } from "@/services/anchoring/anchor";
import { listEdgeLines } from "@/services/anchoring/marginLines";
import { createRevisionText } from "@/services/anchoring/revisionText";
import { listPageWords } from "@/utils/text/pageWords";
import { getRangeText } from "@/utils/text/selection";
import { findPhraseRange } from "@test/factories/annotations";
import { createPageText } from "@test/factories/pageText";

const INTRODUCTION = "This handbook holds the limits and the checklists for the crew.";

function createChecklist(title, speed = 250) {
  const steps = ["Autothrottle OFF", "Thrust lever IDLE", `Airspeed Maximum ${speed} kt`];
  return [title, ...steps, "Plan to land at the nearest suitable airport."].join("\n");
}

const [ENGINE, APU, CARGO] = ["ENGINE FIRE", "APU SMOKE", "CARGO DOOR"].map((title) =>
  createChecklist(title),
);

/** Moves the first line of a page into the top margin. */
function addHeader(text, page) {
  const header = `Larkspur Air QRH page ${page}`;
  const { boxes } = createPageText(`${header}\n${text}`);
  boxes.splice(0, 4, 0.1, 0.04, 0.2, 0.05);
  return { text: `${header}\n${text}`, boxes };
}

const addHeaders = (texts) => texts.map((text, index) => addHeader(text, index + 1));

async function loadRevision(revisionId, sources) {
  const pages = sources
    .map((source) => (typeof source === "string" ? { text: source } : source))
    .map((source, index) => createPageText(source.text, { ...source, page: index + 1 }))
    .map((pageText) => ({ ...pageText, edgeLines: listEdgeLines(pageText) }));
  const pageHashes = pages.map(({ text }) => `hash of ${text}`);
  return { pages, ...(await createRevisionText(revisionId, pages, pageHashes)) };
}

/** Returns the position in `newPages` of `phrase` on `page`, with the `text` that it marks. */
async function reanchor(oldPages, page, phrase, newPages) {
  const ranges = phrase ? [{ page, ...findPhraseRange(oldPages[page - 1], phrase) }] : [];
  const anchor = await createAnchor(await loadRevision("old", oldPages), { page, ranges });
  const newRevision = await loadRevision("new", newPages);
  const position = await locateAnchor(newRevision, { revisionId: "old", page, anchor });
  const texts = position.ranges.map((range) => {
    const pageText = newRevision.pages[range.page - 1];
    return getRangeText(pageText, listPageWords(pageText), range);
  });
  return { ...position, text: texts.join(" "), reason: position.review?.reason ?? null };
}

describe("a phrase that several checklists share", () => {
  const oldPages = [INTRODUCTION, ENGINE, APU, CARGO];

  test("follows its own checklist when pages are inserted", async () => {
    const newPages = [INTRODUCTION, createChecklist("WHEEL WELL"), ENGINE, APU, CARGO];

    expect(await reanchor(oldPages, 3, "lever IDLE", newPages)).toMatchObject({
      page: 4,
      reason: null,
    });
  });

  test("never moves unflagged to another checklist, whichever are deleted or reordered", async () => {
    const checklists = [ENGINE, APU, CARGO, createChecklist("WHEEL WELL")];
    const phrases = ["Autothrottle OFF", "IDLE", "250 kt", "nearest suitable airport."];
    const scenario = fc.record({
      ownIndex: fc.nat(checklists.length - 1),
      phrase: fc.constantFrom(...phrases),
      newChecklists: fc.shuffledSubarray(checklists),
      hasHeadings: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(scenario, async ({ ownIndex, phrase, newChecklists, hasHeadings }) => {
        const createPages = (texts) =>
          [INTRODUCTION, ...texts].map((text) => ({ text, headingLines: hasHeadings ? [0] : [] }));
        const newPages = createPages(newChecklists);
        const result = await reanchor(createPages(checklists), ownIndex + 2, phrase, newPages);
        return result.reason !== null || newPages[result.page - 1].text === checklists[ownIndex];
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  test("is flagged in its own checklist when only that one changes", async () => {
    const newPages = [INTRODUCTION, ENGINE, createChecklist("APU SMOKE", 230), CARGO];

    expect(await reanchor(oldPages, 3, "Maximum 250 kt", newPages)).toMatchObject({
      page: 3,
      reason: "textChanged",
      text: "Maximum 230 kt",
    });
  });

  test("is ambiguous when its context is duplicated", async () => {
    const result = await reanchor([ENGINE], 1, "lever IDLE", [ENGINE, ENGINE]);

    expect(result).toMatchObject({ page: 1, reason: "ambiguous", ranges: [] });
  });
});

describe.each([
  ["250 kt", "230 kt"],
  ["1.5 units", "15 units"],
  ["-10 °C", "10 °C"],
  ["− 10 °C", "10 °C"],
  ["500 ft", "500 m"],
  ["FL350 only", "FL310 only"],
  ["two bottles", "three bottles"],
  ["twenty degrees", "thirty degrees"],
  ["VREF+5 at least", "VREF+10 at least"],
  ["CAT II minima", "CAT III minima"],
  ["30 days", "30 months"],
  ["1013 hPa", "1013 inHg"],
  ["Table 3 and 250 kt", "Table 3 and 230 kt"],
  ["AC 110-120 V", "AC 100-120 V"],
  ["(Table 3, 15 passengers)", "(Table 3, 12 passengers)"],
])("when %s becomes %s", (oldValue, newValue) => {
  const createPages = (value) => [
    `${INTRODUCTION} In icing conditions the limit is\n${value} for the whole flight. Inform the dispatcher after landing.`,
  ];
  const [oldPages, newPages] = [createPages(oldValue), createPages(newValue)];

  test("a highlight over it needs review", async () => {
    expect((await reanchor(oldPages, 1, `is ${oldValue}`, newPages)).reason).not.toBeNull();
  });

  test.each(["icing conditions", "whole flight."])("%j beside it needs review", async (phrase) => {
    expect((await reanchor(oldPages, 1, phrase, newPages)).reason).toBe("numberChanged");
  });

  test("a highlight in another line and sentence does not", async () => {
    expect((await reanchor(oldPages, 1, "handbook holds", newPages)).reason).toBeNull();
  });
});

describe("a changed number", () => {
  test("is reported with the old and the new sentence", async () => {
    const { review } = await reanchor([ENGINE], 1, "Airspeed", [
      createChecklist("ENGINE FIRE", 230),
    ]);

    expect(review).toEqual({
      reason: "numberChanged",
      oldText: "Airspeed Maximum 250 kt",
      newText: "Airspeed Maximum 230 kt",
    });
  });

  test("is found after an abbreviation at the end of a line", async () => {
    const createPages = (speed) => [`${INTRODUCTION}\nWith gear extended, max.\n${speed} kt`];

    const result = await reanchor(createPages(250), 1, "gear extended,", createPages(230));

    expect(result.reason).toBe("numberChanged");
  });

  test.each([
    ["a figure reference", "See Figure 3.2 for the layout.", "See Figure 4.1 for the layout."],
    ["a list of figures", "Check (fig. 3, 4 to 6) the layout.", "Check (fig. 5, 7) the layout."],
    ["a document number", "AC 91-57 shows the layout.", "AC 107-2A shows the layout."],
    ["a paragraph number", "5.8.1 Check the layout.", "5.9.1 Check the layout."],
    ["a list number", "3. Check the layout.", "4. Check the layout."],
  ])("is ignored in %s", async (_, oldLine, newLine) => {
    const [oldPage, newPage] = [oldLine, newLine].map((line) => `${INTRODUCTION}\n${line}`);

    expect((await reanchor([oldPage], 1, "the layout.", [newPage])).reason).toBeNull();
  });
});

describe("reflowed text", () => {
  test("is marked on both sides of a page break, without the running header", async () => {
    const oldPages = addHeaders([INTRODUCTION, "Keep the fuel within limits at all times.", APU]);
    const newPages = addHeaders([
      `${INTRODUCTION}\nKeep the fuel`,
      "within limits at all times.",
      APU,
    ]);

    const result = await reanchor(oldPages, 2, "fuel within limits", newPages);

    expect(result).toMatchObject({ page: 1, text: "fuel within limits", reason: null });
    expect(result.ranges.map((range) => range.page)).toEqual([1, 2]);
  });

  test("matches a word that is now hyphenated", async () => {
    const newPages = [INTRODUCTION.replace("checklists", "check-\nlists")];

    expect(await reanchor([INTRODUCTION], 1, "the checklists", newPages)).toMatchObject({
      text: "the check-lists",
      reason: null,
    });
  });

  test("keeps a selection that starts inside a hyphenated word", async () => {
    const page = INTRODUCTION.replace("checklists", "check-\nlists");

    expect((await reanchor([page], 1, "lists for", [APU, page])).text).toBe("lists for");
  });

  test("carries a highlight in a running header", async () => {
    const [oldPages, newPages] = [addHeaders([ENGINE, APU]), addHeaders([ENGINE, APU, CARGO])];

    expect(await reanchor(oldPages, 2, "Larkspur Air", newPages)).toMatchObject({
      page: 2,
      reason: null,
    });
  });
});

describe("deleted text", () => {
  test("keeps its page, within the new page count", async () => {
    const result = await reanchor([ENGINE, APU, INTRODUCTION], 3, "the limits", [ENGINE, APU]);

    expect(result).toMatchObject({ page: 2, ranges: [], reason: "notFound" });
  });

  test("is not matched with a longer replacement that shares a few words", async () => {
    const createPages = (text) => [`${INTRODUCTION} ${text}`, ENGINE];
    const oldPages = createPages("Night landings are permitted when the captain is current.");
    const newPages = createPages(
      "Both pilots agree on the track before the clearance is accepted, and the criteria for a stable approach apply when the runway is wet.",
    );

    const result = await reanchor(oldPages, 1, "Night landings are permitted", newPages);

    expect(result.reason).toBe("notFound");
  });

  test("does not move to the same words in an unrelated passage", async () => {
    const newPages = ["Bulletins announce the limits of a trial before it begins."];

    expect((await reanchor([INTRODUCTION], 1, "the limits", newPages)).reason).toBe("notFound");
  });
});

describe("a page anchor", () => {
  test("follows a renumbered heading", async () => {
    const createPage = (number) => ({ text: `${number} ${ENGINE}`, headingLines: [0] });

    const result = await reanchor([createPage("3.1")], 1, null, [APU, createPage("3.2")]);

    expect(result).toMatchObject({ page: 2, ranges: [], reason: null });
  });

  test("follows the image of a page without text", async () => {
    expect(await reanchor([APU, ""], 2, null, [ENGINE, APU, ""])).toMatchObject({
      page: 3,
      reason: null,
    });
  });

  test("keeps its page and needs review when that image is gone", async () => {
    expect(await reanchor([APU, ""], 2, null, [APU, ENGINE])).toMatchObject({
      page: 2,
      reason: "pageChanged",
    });
  });
});

describe("a page note", () => {
  const LIMITS = ["Crosswind limits", "Dry runway 35 kt", "Compacted snow 20 kt"];
  const createPage = (lines, headingLines = [0]) => ({ text: lines.join("\n"), headingLines });

  async function getReviewReason(oldPages, newPages) {
    const oldRevision = await loadRevision("old", oldPages);
    const pageAnchor = await createAnchor(oldRevision, { page: 1, ranges: [] });
    const anchor = addPageValues(oldRevision, 1, pageAnchor);
    const item = { revisionId: "old", page: 1, anchor };
    return (await locateAnchor(await loadRevision("new", newPages), item)).review?.reason ?? null;
  }

  test("needs review when a limit far below its heading changes", async () => {
    const createLimits = (speed) => [
      createPage([...LIMITS, ...Array(6).fill(INTRODUCTION), `Ice ${speed} kt`]),
    ];

    expect(await getReviewReason(createLimits(15), createLimits(10))).toBe("pageValueChanged");
  });

  test("needs review when a limit above its heading changes", async () => {
    const createLimits = (speed) => [createPage([`Tailwind ${speed} kt`, ...LIMITS], [1])];

    expect(await getReviewReason(createLimits(15), createLimits(10))).toBe("pageValueChanged");
  });

  test("needs no review when a limit reflows to the next page", async () => {
    const newPages = [createPage(LIMITS.slice(0, 2)), LIMITS[2]];

    expect(await getReviewReason([createPage(LIMITS)], newPages)).toBeNull();
  });

  test("needs no review when a limit of the next page changes", async () => {
    const createPages = (speed) => [createPage(LIMITS), createChecklist("APU SMOKE", speed)];

    expect(await getReviewReason(createPages(250), createPages(230))).toBeNull();
  });

  test("needs no review when the headings of its page are renumbered", async () => {
    const createPages = (chapter) => [
      createPage([`${chapter}.1 ${ENGINE}`, `${chapter}.2 ${LIMITS.join("\n")}`], [0, 5]),
    ];

    expect(await getReviewReason(createPages(3), createPages(4))).toBeNull();
  });
});
