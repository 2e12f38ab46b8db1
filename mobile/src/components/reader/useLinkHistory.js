// Remembers where each followed link was, so that the user can return to the exact view.
import { useCallback, useState } from "react";

import { useBackHandler } from "@/hooks/useBackHandler";

export function useLinkHistory(pageListRef) {
  const [origins, setOrigins] = useState([]);
  const origin = origins.at(-1);

  const followLink = useCallback(
    (sourcePage, { page, top }) => {
      const view = pageListRef.current.saveView();
      setOrigins((previous) => [...previous, { page: sourcePage, view }]);
      pageListRef.current.showLocation({ page, top: top ?? 0 });
    },
    [pageListRef],
  );

  const returnToOrigin = useCallback(() => {
    pageListRef.current.restoreView(origin.view);
    setOrigins((previous) => previous.slice(0, -1));
  }, [origin, pageListRef]);

  useBackHandler(origin !== undefined, returnToOrigin);

  return {
    originPage: origin?.page,
    followLink,
    returnToOrigin,
    clearHistory: () => setOrigins([]),
  };
}
