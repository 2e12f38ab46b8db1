export default {
  acknowledge: "Acknowledge",
  pending: "To acknowledge",
  acknowledgedAt: "Acknowledged %{time}",
  badges: {
    synced: "Acknowledged",
    queued: "Acknowledged · queued",
    failed: "Acknowledgement not sent",
  },
  receipts: {
    synced: "It is in your company's record.",
    queued: "Queued. Sends when you are online.",
    queuedOnline: "Queued for your company's record.",
    failed: "Not in your company's record yet. See why.",
  },
};
