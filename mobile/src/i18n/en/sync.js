export default {
  pullFailed: "Could not check for updates",
  checkAgain: "Check again",
  notLoaded: "Not on this device yet",
  notLoadedHint: "This fills in as soon as your company's server can be reached.",
};
