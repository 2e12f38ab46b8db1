export default {
  title: "Home",
  greetings: {
    morning: "Good morning",
    afternoon: "Good afternoon",
    evening: "Good evening",
  },
  greetingWithName: "%{greeting}, %{name}",
  attention: "Needs your attention",
  showMore: "Show more",
  hiddenCount: { one: "1 more item", other: "%{count} more items" },
  upToDate: "You are up to date",
  upToDateHint: "New revisions and bulletins appear here.",
  manuals: "Your manuals",
  continueReading: "Continue reading",
  readingPosition: "%{code} · page %{page}",
  qrh: "QRH",
  chooseQrh: "Which QRH?",
};
