// All text that users see. Each feature has one English file, under its own key prefix.
import { I18n } from "i18n-js";

import account from "@/i18n/en/account";
import acknowledgements from "@/i18n/en/acknowledgements";
import annotations from "@/i18n/en/annotations";
import bulletins from "@/i18n/en/bulletins";
import changes from "@/i18n/en/changes";
import common from "@/i18n/en/common";
import demo from "@/i18n/en/demo";
import home from "@/i18n/en/home";
import library from "@/i18n/en/library";
import newsletters from "@/i18n/en/newsletters";
import notifications from "@/i18n/en/notifications";
import reader from "@/i18n/en/reader";
import readiness from "@/i18n/en/readiness";
import reports from "@/i18n/en/reports";
import revisions from "@/i18n/en/revisions";
import search from "@/i18n/en/search";
import settings from "@/i18n/en/settings";
import sync from "@/i18n/en/sync";
import training from "@/i18n/en/training";

const en = {
  account,
  acknowledgements,
  annotations,
  bulletins,
  changes,
  common,
  demo,
  home,
  library,
  newsletters,
  notifications,
  reader,
  readiness,
  reports,
  revisions,
  search,
  settings,
  sync,
  training,
};

const i18n = new I18n({ en }, { defaultLocale: "en", enableFallback: true });

export function setLocale(languageTag) {
  i18n.locale = languageTag;
}

export function t(key, values) {
  return i18n.t(key, values);
}
