// A phone in landscape, or with large text, has room for little more than a field above the keyboard.
import { useWindowDimensions } from "react-native";

const MIN_HEIGHT_AT_NORMAL_TEXT_SIZE = 500;

export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_HEIGHT_AT_NORMAL_TEXT_SIZE * fontScale;
}
