export default {
  title: "What changed",
  screenTitle: "Changes in Rev %{version}",
  since: {
    one: "1 page changed since Rev\u00A0%{version}",
    other: "%{count} pages changed since Rev\u00A0%{version}",
  },
  more: { one: "1 more change", other: "%{count} more changes" },
  pagesChanged: {
    zero: "No changes found",
    one: "1 page changed",
    other: "%{count} pages changed",
  },
  allPages: { one: "See all", other: "All %{count} pages" },
  changeCount: { one: "1 change", other: "%{count} changes" },
  page: "Page %{label}",
  otherPages: "Other pages",
  figure: "A figure is new or changed",
  removedFigure: "A figure was removed",
  newPassage: "New text",
  removedText: "(removed: %{text})",
  addedText: "(added: %{text})",
  annotation: {
    note: "Your note is on this passage",
    highlight: "Your highlight is on this passage",
    section: "Your notes or highlights are on these changes",
  },
  rewritten: "Largely rewritten",
  rewrittenHint: "Much of the text is new. Read the revision, and use the list by section.",
  pagesNotStored: "Rev %{version} is not on this device, so its pages do not open from here.",
  opensInCurrent: "Each change opens in Rev %{currentVersion}, which is in force.",
  notInCurrent: "This passage was not found in Rev %{version}",
  skipped: "You skipped Rev %{version}",
  empty: {
    first: {
      title: "Nothing to compare",
      hint: "Crewbinder has no earlier revision of this document.",
    },
    notCompared: {
      title: "The changes are not listed yet",
      hint: "They arrive with a later sync. Until then, read the revision’s summary.",
    },
    notDownloaded: {
      title: "The changes are not on this device",
      hint: "They download with the document when you are connected.",
    },
    ready: {
      title: "No changes found",
      hint: "Headers, footers, page numbers and text that only moved to another page do not count.",
    },
  },
  position: "Change %{number} of %{total}",
  steps: { previous: "Previous change", next: "Next change", close: "Close changes" },
};
