// The schema of an account's database. A migration's position is its version number, so a
// released one never changes or moves.

import library from "@/db/migrations/001-library";
import search from "@/db/migrations/002-search";
import outbox from "@/db/migrations/003-outbox";
import compliance from "@/db/migrations/004-compliance";
import notifications from "@/db/migrations/005-notifications";
import annotations from "@/db/migrations/006-annotations";
import reports from "@/db/migrations/007-reports";
import training from "@/db/migrations/008-training";
import searchRanking from "@/db/migrations/009-search-ranking";

export const ACCOUNT_MIGRATIONS = [
  library,
  search,
  outbox,
  compliance,
  notifications,
  annotations,
  reports,
  training,
  searchRanking,
];
