// Lets a fullscreen reader hide the tablet's navigation rail.
import { useFocusEffect } from "expo-router";
import { createContext, useCallback, useContext } from "react";

export const SetRailHiddenContext = createContext(null);

/** Hides the rail while `isHidden` is true and the calling screen has the focus. */
export function useHideRail(isHidden) {
  const setIsRailHidden = useContext(SetRailHiddenContext);
  useFocusEffect(
    useCallback(() => {
      setIsRailHidden(isHidden);
      return () => setIsRailHidden(false);
    }, [isHidden, setIsRailHidden]),
  );
}
