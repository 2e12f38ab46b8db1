export default {
  start: "Try demo",
  startHint: "Sample content. No account needed.",
  startFailed: "The demo could not be opened. Check that this device has free space.",
  banner: "Demo",
  bannerHint: "Nothing you do is sent",
  exit: "Exit demo",
  exitQuestion: "Exit the demo?",
  exitHint: "The notes, reports and progress that you added here will be erased.",
  exitConfirm: "Exit and erase",
  exitFailed: "The demo could not be closed. Try again.",
};
