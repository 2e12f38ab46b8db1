// Opens a web address in the system browser, and says so if that fails.
import { Linking } from "react-native";

import { showErrorNotice } from "@/components/notices/showNotice";
import { t } from "@/i18n";

export function openLink(url) {
  Linking.openURL(url).catch(() => showErrorNotice(t("common.linkFailed")));
}
