// Counts what exists only on this device. A sign-out warns of it, and keeps the account's data.

import { countItems } from "@/db/outbox.repository";
import { countUnqueuedReplies } from "@/services/reports/reports.service";

export async function countUnsentItems(context) {
  return (await countItems(context.database)) + (await countUnqueuedReplies(context));
}
