// The current page and zoom of a pane, and the way to change them.
import { useCallback, useRef, useState } from "react";

export function usePosition(initialPage) {
  const pageListRef = useRef(null);
  const [position, setPosition] = useState({ page: initialPage, zoom: 1, minimumZoom: 1 });
  const [initialLocation, setInitialLocation] = useState({ page: initialPage });

  // The list mounts after its viewport is measured, and a search match can be known before that.
  const showLocation = useCallback((location) => {
    if (pageListRef.current) pageListRef.current.showLocation(location);
    else setInitialLocation(location);
  }, []);

  return { pageListRef, position, setPosition, initialLocation, showLocation };
}
