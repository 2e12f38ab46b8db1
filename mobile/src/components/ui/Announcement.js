// iOS has no live regions and ignores the alert role, so VoiceOver has to be told such text.
import { NavigationContext } from "expo-router/react-navigation";
import { useContext, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Whether an element with these props needs an Announcement beside it. */
export function needsAnnouncement(props) {
  return Platform.OS === "ios" && (props.role === "alert" || Boolean(props["aria-live"]));
}

/** Announces the string `message` on mount and on each change, unless its screen is covered. */
export function Announcement({ message }) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!message || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);
  return null;
}
