// All text that users see. Each feature has one English file, under its own key prefix.
import { I18n } from "i18n-js";

import common from "@/i18n/en/common";

const en = {
  common,
};

const i18n = new I18n({ en }, { defaultLocale: "en", enableFallback: true });

export function setLocale(languageTag) {
  i18n.locale = languageTag;
}

export function t(key, values) {
  return i18n.t(key, values);
}
