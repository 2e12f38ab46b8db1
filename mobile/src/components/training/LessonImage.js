// A stored picture. Its colours can carry meaning, so high contrast dims it and inverts nothing.
import { Image } from "expo-image";

import { useTheme } from "@/theme";

const HIGH_CONTRAST_OPACITY = 0.6;

export function LessonImage({ uri, style, ...props }) {
  const { isHighContrast } = useTheme();
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      loading="eager"
      draggable={false}
      style={[style, isHighContrast && { opacity: HIGH_CONTRAST_OPACITY }]}
      {...props}
    />
  );
}
