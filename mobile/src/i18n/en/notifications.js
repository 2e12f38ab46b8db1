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
};
