// Layouts follow the window's width, so a tablet in split screen gets the phone layout.
import { useWindowDimensions } from "react-native";

const TABLET_MIN_WIDTH = 700;

export function useIsTablet() {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
