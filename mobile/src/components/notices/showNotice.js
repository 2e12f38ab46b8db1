// Shows a brief notice from anywhere. NoticeHost renders it.
import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

const NOTICE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export function showNotice(
  message,
  { accent = "green", icon = "checkmark-circle", durationMs = NOTICE_DURATION_MS } = {},
) {
  showMessage({ message, accent, iconName: icon, duration: durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorNotice(message) {
  showNotice(message, { accent: "red", icon: "alert-circle", durationMs: ERROR_DURATION_MS });
}
