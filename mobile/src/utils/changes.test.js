import { createChange } from "@test/factories/changes";

import {
  findAnnotationOnChange,
  isNewPassage,
  listSkippedRevisions,
  splitHeading,
} from "@/utils/changes";

function createAnnotation(firstWord, lastWord, fields) {
  const ranges = [{ page: 1, firstWord, lastWord }];
  return { kind: "highlight", anchorText: "", needsReview: false, ranges, ...fields };
}

test.each([
  ["covers the changed word", createAnnotation(1, 3), true],
  ["ends before the changed word", createAnnotation(0, 1), false],
  ["is flagged beside the changed word", createAnnotation(0, 1, { needsReview: true }), true],
  ["has no position and a short quote", { anchorText: "crosswind 20 kt", ranges: [] }, false],
  [
    "has no position and quotes the passage",
    { anchorText: "Maximum crosswind 20", ranges: [] },
    true,
  ],
])("findAnnotationOnChange for an annotation that %s", (_name, annotation, isExpected) => {
  const positions = { annotations: [annotation], baseAnnotations: [] };

  expect(findAnnotationOnChange(createChange(), positions) === annotation).toBe(isExpected);
});

const LONG_ADDITION = { kind: "added", text: "Spare batteries travel in the cabin. ".repeat(5) };

test.each([
  ["a long addition and its full stop", [LONG_ADDITION, { kind: "same", text: "." }], true],
  ["a long addition that replaces a word", [LONG_ADDITION, { kind: "removed", text: "20" }], false],
  ["a long removal", [{ ...LONG_ADDITION, kind: "removed" }], false],
  ["a short addition", [{ kind: "added", text: "in all conditions" }], false],
])("isNewPassage for %s", (_name, segments, isExpected) => {
  expect(isNewPassage({ segments })).toBe(isExpected);
});

test.each([
  ["starts with its title", "Batteries Keep them dry.", "Batteries", " Keep them dry."],
  ["does not start with its title", "Keep them dry.", "", "Keep them dry."],
])("splitHeading for a passage that %s", (_name, text, heading, body) => {
  const change = { title: "Batteries", segments: [{ kind: "added", text }] };

  expect(splitHeading(change)).toEqual({ heading, body });
});

test("findAnnotationOnChange finds deleted text by its position in the base revision", () => {
  const annotation = createAnnotation(2, 2);
  const positions = { annotations: [], baseAnnotations: [annotation] };

  expect(findAnnotationOnChange(createChange(), positions)).toBe(annotation);
});

test("listSkippedRevisions stops at the last revision that was read", () => {
  const revisions = [{ id: 4 }, { id: 3 }, { id: 2, openedAt: "2026-01-01" }, { id: 1 }];

  expect(listSkippedRevisions({ revisions }, 4)).toEqual([{ id: 3 }]);
});

test("listSkippedRevisions is empty for a user who has read no revision", () => {
  expect(listSkippedRevisions({ revisions: [{ id: 2 }, { id: 1 }] }, 2)).toEqual([]);
});
