// A small phone, or large system text, leaves no room for a line that fits on a usual phone.
import { useWindowDimensions } from "react-native";

const USUAL_PHONE_WIDTH = 375;

export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < USUAL_PHONE_WIDTH;
}
