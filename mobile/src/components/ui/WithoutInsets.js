// Sets to zero the safe area insets that a neighbour, such as the tab bar or the rail, has taken.
import { createContext, useContext } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

const WindowInsetsContext = createContext(null);

/** The insets for an overlay, which covers every such neighbour except one at the top. */
export function useWindowInsets() {
  const insets = useSafeAreaInsets();
  return { ...(useContext(WindowInsetsContext) ?? insets), top: insets.top };
}

export function WithoutInsets({ top, right, bottom, left, children }) {
  const insets = useSafeAreaInsets();
  const windowInsets = useContext(WindowInsetsContext) ?? insets;
  const remainingInsets = {
    top: top ? 0 : insets.top,
    right: right ? 0 : insets.right,
    bottom: bottom ? 0 : insets.bottom,
    left: left ? 0 : insets.left,
  };
  return (
    <WindowInsetsContext value={windowInsets}>
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
}
