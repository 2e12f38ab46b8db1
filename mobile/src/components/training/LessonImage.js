// A stored picture.
import { Image } from "expo-image";

import { useDimmedStyle } from "@/hooks/useDimmedStyle";

export function LessonImage({ uri, style, ...props }) {
  const dimmedStyle = useDimmedStyle();
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="none"
      loading="eager"
      draggable={false}
      style={[style, dimmedStyle]}
      {...props}
    />
  );
}
