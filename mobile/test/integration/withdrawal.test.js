// The company withdraws a revision that the device has already downloaded.
import { createAnnotation } from "@/services/annotations/annotations.service";
import { getLibraryDocument } from "@/services/library.service";
import { createAnnotatedManual, findPhraseRange } from "@test/factories/annotations";

const COVER = "Operations Manual of Larkspur Air for all crew members.";
const LIMITS = "Crosswind limits\nMaximum crosswind on compacted snow is 20 kt.";
const ERRONEOUS = "Lithium batteries\nSpare cells may travel in the hold.";
const FIRST_PAGES = [COVER, LIMITS];
const SECOND_PAGES = [COVER, ERRONEOUS, LIMITS];

async function withdraw({ device, document }, revisionId) {
  device.server.withdrawRevision(document, revisionId);
  await device.sync();
}

function addNote({ device, firstTarget }, revisionId, page, phrase) {
  const range = findPhraseRange(SECOND_PAGES[page - 1], phrase);
  return device.call(createAnnotation, { ...firstTarget, revisionId, page, range, body: "Check" });
}

test("the device returns to the previous revision", async () => {
  const manual = await createAnnotatedManual(FIRST_PAGES);

  await withdraw(manual, await manual.revise(SECOND_PAGES));

  const document = await manual.device.call(getLibraryDocument, manual.document.id);
  expect(document.revisions).toHaveLength(1);
  expect(document.readableRevision).toMatchObject({
    id: manual.firstTarget.revisionId,
    isInForce: true,
  });
});

test("an earlier highlight and tab return to their pages", async () => {
  const manual = await createAnnotatedManual(FIRST_PAGES);
  await manual.annotate(2, "compacted snow");
  await manual.addTab(2);

  await withdraw(manual, await manual.revise(SECOND_PAGES));

  const items = [...(await manual.listAnnotations()), ...(await manual.listTabs())];
  expect(items).toMatchObject(Array(2).fill({ page: 2, needsReview: false }));
});

test("a note made in the withdrawn revision moves to the same text", async () => {
  const manual = await createAnnotatedManual(FIRST_PAGES);
  const revisionId = await manual.revise(SECOND_PAGES);
  await addNote(manual, revisionId, 3, "compacted snow");

  await withdraw(manual, revisionId);

  expect(await manual.listAnnotations()).toMatchObject([
    { body: "Check", page: 2, needsReview: false },
  ]);
});

test("a note on text that only the withdrawn revision had is kept for review", async () => {
  const manual = await createAnnotatedManual(FIRST_PAGES);
  const revisionId = await manual.revise(SECOND_PAGES);
  await addNote(manual, revisionId, 2, "in the hold.");

  await withdraw(manual, revisionId);

  const expected = [{ body: "Check", anchorText: "in the hold.", needsReview: true }];
  expect(await manual.listAnnotations()).toMatchObject(expected);
  expect(await manual.listAnnotations(await manual.addDevice())).toMatchObject(expected);
});

test("a note outlives the withdrawal of the only revision", async () => {
  const manual = await createAnnotatedManual(FIRST_PAGES);
  await manual.annotate(2, "compacted snow", "Winter");
  await withdraw(manual, manual.firstTarget.revisionId);

  await manual.revise(SECOND_PAGES);

  expect(await manual.listAnnotations()).toMatchObject([
    { body: "Winter", page: 3, needsReview: false },
  ]);
});
