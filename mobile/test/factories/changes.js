// Builds the changes of a change list as the server writes them.

/** By default the third word of `page` changes from 20 to 15. */
export function createChange({ page = 1, removed = "20", added = "15", ...fields } = {}) {
  const span = { page, firstWord: 2, lastWord: 2, top: 0.15, bottom: 0.17 };
  return {
    kind: "text",
    label: String(page),
    hasNumberChange: true,
    segments: [
      { kind: "same", text: "Maximum crosswind " },
      { kind: "removed", text: removed },
      { kind: "same", text: " " },
      { kind: "added", text: added },
      { kind: "same", text: " kt" },
    ],
    spans: [span],
    oldSpans: [span],
    ...fields,
  };
}

export function createSection(title, changeFields) {
  return { title, changes: [createChange(changeFields)] };
}
