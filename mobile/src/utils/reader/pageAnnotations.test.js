import { groupMarkers, listPageAnnotations } from "@/utils/reader/pageAnnotations";

const WORDS = [{ lineIndex: 0, box: [0.1, 0.5, 0.2, 0.52] }];

function createNote(id, top) {
  return { id, body: "Check", boxes: [[0.1, top, 0.2, top + 0.02]] };
}

test("listPageAnnotations includes a highlight that continues from the previous page", () => {
  const ranges = [
    { page: 1, firstWord: 40, lastWord: 42 },
    { page: 2, firstWord: 0, lastWord: 0 },
  ];
  const [annotation] = listPageAnnotations([{ page: 1, ranges }], 2, WORDS);
  expect(annotation.boxes).toEqual([WORDS[0].box]);
});

test("groupMarkers merges markers whose touch targets would overlap", () => {
  const notes = [createNote("c", 0.8), createNote("a", 0.5), createNote("b", 0.53)];
  const markers = groupMarkers(notes, 500, 44);
  expect(markers.map(({ annotations }) => annotations.map(({ id }) => id))).toEqual([
    ["a", "b"],
    ["c"],
  ]);
});

test("groupMarkers marks a flagged highlight whose text is gone at the top of the page", () => {
  const annotation = { body: "", needsReview: true, boxes: [] };
  expect(groupMarkers([annotation], 500, 44)).toEqual([{ top: 22, annotations: [annotation] }]);
});
