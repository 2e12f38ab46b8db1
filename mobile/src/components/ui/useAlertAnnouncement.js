// iOS has no live regions and ignores the alert role, so VoiceOver has to be told an alert's text.
import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces the string `message` on mount and on each change, if `role` is "alert". */
export function useAlertAnnouncement(role, message) {
  const alertMessage = Platform.OS === "ios" && role === "alert" ? message : null;
  useEffect(() => {
    if (!alertMessage) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(alertMessage, { queue: true });
  }, [alertMessage]);
}
