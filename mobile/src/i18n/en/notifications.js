export default {
  channels: {
    urgent: "Urgent bulletins",
    routine: "Revisions and other updates",
  },
  bulletinTitle: {
    caution: "Caution bulletin",
    warning: "Warning bulletin",
    critical: "Critical bulletin",
  },
  revisionTitle: "New revision",
  revisionBody: "%{title}, Rev %{version}, effective %{date}",
  deniedBanner: "Notifications are off. New bulletins still appear here, without an alert.",
  turnOn: "Turn on",
  settingsFailed: "Open Settings on your device, then Crewbinder, then Notifications.",
  section: "Alerts",
  granted: {
    title: "Notifications are on",
    hint: "For new bulletins and revisions. They can be delayed while the app is closed.",
  },
  denied: {
    title: "Notifications are off",
    hint: "Turn them on in your device settings to be alerted to urgent bulletins.",
  },
};
