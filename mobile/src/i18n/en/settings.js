export default {
  title: "Settings",
  account: "Account",
  display: "Display",
  highContrast: "High contrast",
  highContrastHint: "Dark screens and pages for a dim flight deck",
  version: "Crewbinder %{version}",
  signOut: "Sign out",
  signOutQuestion: "Sign out of this device?",
  signOutRemovesData: "Your downloaded manuals will be removed from this device.",
  signOutUnsent: { one: "1 item is not sent yet", other: "%{count} items are not sent yet" },
  signOutUnsentHint:
    "Unsent items stay on this device, and reach your company only after you sign in here again.",
  signOutOffline: "You are offline. Signing in again needs a connection.",
  signOutFailed: "You could not be signed out. Try again.",
  staySignedIn: "Stay signed in",
};
