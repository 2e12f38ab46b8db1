export default {
  title: "Home",
  greetings: {
    morning: "Good morning",
    afternoon: "Good afternoon",
    evening: "Good evening",
  },
  greetingWithName: "%{greeting}, %{name}",
  attention: "Needs your attention",
  upToDate: "You are up to date",
  upToDateHint: "New revisions and bulletins appear here.",
  manuals: "Your manuals",
  continueReading: "Continue reading",
  readingPosition: "%{code} · page %{page}",
  qrh: "QRH",
  chooseQrh: "Which QRH?",
  manualsReady: "Manuals ready offline",
  manualsNotReady: {
    one: "1 manual is not ready offline",
    other: "%{count} manuals are not ready offline",
  },
  currentCount: "%{readyCount} of %{totalCount} current",
  checked: "checked %{time}",
};
