import * as fc from "fast-check";

import { removeDocumentFiles } from "@/services/library.service";
import {
  findMatchingPages,
  listUnsearchablePages,
  RESULT_BATCH_SIZE,
  searchLibrary,
  searchRevision,
} from "@/services/search.service";
import { getPageText, indexTextRange } from "@/services/searchIndex.service";
import { createMatchFinder } from "@/utils/search/findPageMatches";
import { createPageText, getWordBox } from "@test/factories/pageText";
import { createSignedInDevice } from "@test/testDevice";

async function storeManual(pages, fields) {
  let document;
  const device = await createSignedInDevice((server) => {
    document = server.publishDocument({ pages, ...fields });
  });
  const revisionId = document.revisions[0].id;
  return {
    device,
    document,
    revisionId,
    search: (query, offset) => device.call(searchRevision, { revisionId, query, offset }),
    findPages: async (query) => (await device.call(findMatchingPages, { revisionId, query })).pages,
  };
}

describe("findMatchingPages", () => {
  test.each([
    ["takeoff", "rejected take-off"],
    ["take-off", "rejected takeoff"],
    ["take off", "rejected takeoff"],
    ["rejected takeoff distance", "rejected take-\noff distance"],
    ["flight inspection", "pre-flight in-\nspection"],
    ["hohenmesser", "HÖHENMESSER"],
    ["flight", "in ﬂight"],
    ["idle", "LEVER......IDLE"],
    ["lever", "LEVER......IDLE"],
    ["10000 ft", "10,000 ft"],
    ["engine fi", "engine fire"],
    ["V1/VR", "call V1/VR"],
    ["8.3.2", "see 8.3.2."],
    ["火災", "エ ン ジ ン 火 災 時"],
    ['"fuel*', "fuel pump"],
    ["fuel: -pump", "fuel pump"],
    ["fuel AND oil", "fuel and oil"],
    ["NEAR(miss", "near miss"],
  ])("matches %j in %j", async (query, text) => {
    const { findPages } = await storeManual(["oil only", text]);

    expect(await findPages(query)).toEqual([2]);
  });

  test.each([
    ["ice", "service"],
    ["1.5", "15 or 1-5"],
    ["312", "page 3-12"],
    ["火災", "災 火"],
    ["fuel OR oil", "fuel"],
    ["*", "fuel"],
  ])("does not match %j in %j", async (query, text) => {
    const { findPages } = await storeManual([text]);

    expect(await findPages(query)).toEqual([]);
  });

  test("returns only pages with the phrase when there are any", async () => {
    const { findPages } = await storeManual(["fire in the engine", "engine fire"]);

    expect(await findPages("engine fire")).toEqual([2]);
  });

  test("returns pages with all words when no page has the phrase", async () => {
    const { device, revisionId } = await storeManual(["snow", "crosswind on compacted snow"]);

    const result = await device.call(findMatchingPages, { revisionId, query: "snow crosswind" });

    expect(result).toEqual({ pages: [2], matchMode: "allWords" });
  });

  test("agrees with createMatchFinder for arbitrary queries", async () => {
    const fragment = fc.constantFrom(
      ...["take", "off", "AND", "NOT", "NEAR", "1", "000", "é", "ß", "火", "ｶﾞ", "ك", "½", "😀"],
      ...[" ", " ", " ", "-", "-\n", ".", ",", '"', "'", "*", ":", "(", ")", "^", "+", "{"],
    );
    const joinFragments = (constraints) => fc.array(fragment, constraints).map((f) => f.join(""));
    const texts = fc
      .sample(joinFragments({ minLength: 60, maxLength: 80 }), { seed: 1, numRuns: 12 })
      .map((text) => text.replace(/\s{2,}/g, " ").trim());
    const { device, revisionId } = await storeManual(texts);

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(joinFragments({ maxLength: 5 }), fc.string({ unit: "binary" })),
        async (query) => {
          const { pages, matchMode } = await device.call(findMatchingPages, { revisionId, query });
          const expectedPages = texts.flatMap((text, index) =>
            createMatchFinder({ query, matchMode })(text).length > 0 ? [index + 1] : [],
          );
          expect(pages).toEqual(expectedPages);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("searchRevision", () => {
  test("ranks the closest heading first", async () => {
    const { search } = await storeManual([
      "Contents\nengine fire engine fire",
      { text: "ENGINE FIRE ON GROUND\nStop", headingLines: [0] },
      { text: "3.1 ENGINE FIRE\nThrust lever IDLE", headingLines: [0] },
    ]);

    const { results } = await search("engine fire");

    expect(results.map((result) => result.page)).toEqual([3, 2, 1]);
  });

  test("ranks an outline entry above a bold line with the same text", async () => {
    const heading = { text: "ENGINE FIRE", headingLines: [0] };
    const outline = [{ title: "Engine Fire", level: 0, page: 2, top: 0 }];
    const { search } = await storeManual([heading, heading], { outline });

    const { results } = await search("engine fire");

    expect(results.map((result) => result.page)).toEqual([2, 1]);
  });

  test("returns the label, the enclosing section and a snippet", async () => {
    const outline = [
      { title: "Evacuation", level: 0, page: 1, top: 0 },
      { title: "Ditching", level: 0, page: 2, top: 0.8 },
    ];
    const pages = ["Evacuation", { text: "Pull both engine\nfire handles", label: "9-2" }];
    const { search } = await storeManual(pages, { outline });

    expect((await search("engine fire")).results).toEqual([
      {
        page: 2,
        label: "9-2",
        section: "Evacuation",
        snippet: [
          { text: "Pull both ", isMatch: false },
          { text: "engine fire", isMatch: true },
          { text: " handles", isMatch: false },
        ],
      },
    ]);
  });

  test("names the section that starts above the match on its page", async () => {
    const [, secondLineTop] = getWordBox(1, 0);
    const outline = [
      { title: "Ditching", level: 0, page: 1, top: 0.8 },
      { title: "Evacuation", level: 0, page: 1, top: secondLineTop },
      { title: "General", level: 0, page: 1, top: 0 },
    ];
    const { search } = await storeManual(["Brief the crew\nOpen the doors"], { outline });

    expect((await search("crew")).results[0].section).toBe("General");
    expect((await search("doors")).results[0].section).toBe("Evacuation");
  });

  test("continues from nextOffset", async () => {
    const { search } = await storeManual(Array(RESULT_BATCH_SIZE + 1).fill("fuel"));

    const secondBatch = await search("fuel", (await search("fuel")).nextOffset);

    expect(secondBatch).toMatchObject({
      results: [{ page: RESULT_BATCH_SIZE + 1 }],
      nextOffset: null,
    });
  });
});

describe("searchLibrary", () => {
  test("puts the document with a heading match first", async () => {
    const device = await createSignedInDevice((server) => {
      server.publishDocument({ title: "A", pages: ["an engine fire", "the engine fire"] });
      server.publishDocument({ title: "B", pages: [{ text: "ENGINE FIRE", headingLines: [0] }] });
    });

    const { groups } = await device.call(searchLibrary, { query: "engine fire" });

    expect(groups).toMatchObject([
      { title: "B", pageCount: 1 },
      { title: "A", pageCount: 2 },
    ]);
  });

  test("excludes a stored revision that is not yet in force", async () => {
    const { device, document } = await storeManual(["limit 20 kt"]);
    device.server.publishRevision(document, {
      pages: ["limit 15 kt"],
      effectiveDate: "2999-01-01",
    });
    await device.sync();

    expect((await device.call(searchLibrary, { query: "15 kt" })).groups).toEqual([]);
  });
});

describe("the index", () => {
  test("stores a page once when a text range is indexed twice", async () => {
    const { device, revisionId, findPages } = await storeManual(["fuel"]);

    await device.call(indexTextRange, { revisionId, pages: [createPageText("fuel")] });

    expect(await findPages("fuel")).toEqual([1]);
  });

  test("leaves no terms for a later document when a document is removed", async () => {
    const { device, document } = await storeManual(["fuel"]);
    await device.call(removeDocumentFiles, document.id);
    await device.waitForSync();
    device.server.publishDocument({ pages: ["oil"] });
    await device.sync();

    expect((await device.call(searchLibrary, { query: "fuel" })).groups).toEqual([]);
  });

  test("returns a page's text as it was downloaded", async () => {
    const links = [{ box: [0.1, 0.1, 0.2, 0.2], page: 1, top: 0 }];
    const { device, revisionId } = await storeManual([{ text: "go to", links }]);

    const pageText = await device.call(getPageText, { revisionId, page: 1 });

    expect(pageText).toEqual(createPageText("go to", { links }));
  });

  test("does not report a blank page", async () => {
    const { device, revisionId } = await storeManual([{ text: "", isBlank: true }, "fuel", ""]);

    const runs = await device.call(listUnsearchablePages, { revisionIds: [revisionId] });

    expect(runs[revisionId].map(({ first }) => first.page)).toEqual([3]);
  });

  test("reports runs of pages without text", async () => {
    const { device, revisionId } = await storeManual(["", "", "fuel", ""]);

    const runs = await device.call(listUnsearchablePages, { revisionIds: [revisionId] });

    expect(runs[revisionId].map(({ first, last }) => [first.page, last.page])).toEqual([
      [1, 2],
      [4, 4],
    ]);
  });
});
