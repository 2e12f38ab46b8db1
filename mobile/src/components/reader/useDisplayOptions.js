// The display choices that last only while a document is open.
import { useState } from "react";

import { useTheme } from "@/theme";

export function useDisplayOptions() {
  const { isHighContrast } = useTheme();
  const [isBarOpen, setIsBarOpen] = useState(false);
  const [hasOriginalColors, setHasOriginalColors] = useState(false);
  // High contrast always starts with dark pages.
  if (hasOriginalColors && !isHighContrast) setHasOriginalColors(false);
  return {
    isBarOpen,
    hasOriginalColors,
    toggleBar: () => setIsBarOpen(!isBarOpen),
    toggleOriginalColors: () => setHasOriginalColors(!hasOriginalColors),
  };
}
