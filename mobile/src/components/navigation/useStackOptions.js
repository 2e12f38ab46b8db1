// The screen options of every stack navigator. iOS slides screens even with Reduce Motion on.
import { useReducedMotion } from "react-native-reanimated";

export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? "fade" : "default" };
}
