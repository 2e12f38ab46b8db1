// The touch targets of a page's internal links.
import { useMemo } from "react";
import { Pressable } from "react-native";

import { getBoxStyle } from "@/components/reader/PageMarks";
import { useReader } from "@/components/reader/ReaderContext";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, useTheme } from "@/theme";
import { listPageLinks } from "@/utils/reader/pageLinks";

// A finger that starts a scroll on a link must not make it flash.
const PRESS_DELAY_MS = 80;

export function PageLinks({ pageText, pageHeight }) {
  const { pages, followLink } = useReader();
  const { colors } = useTheme();
  const links = useMemo(
    () => listPageLinks(pageText, MIN_TOUCH_SIZE / pageHeight),
    [pageHeight, pageText],
  );
  return links.map((link, index) => (
    <Pressable
      key={index}
      role="link"
      aria-label={link.text || t("reader.links.name", { label: pages[link.page - 1].label })}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => followLink(pageText.page, link)}
      style={({ pressed }) => [
        getBoxStyle(link.touchBox),
        pressed && { backgroundColor: colors.pageSelection },
      ]}
    />
  ));
}
