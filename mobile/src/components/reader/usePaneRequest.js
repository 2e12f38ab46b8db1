// What one reader pane shows. The search screen, which covers the reader, can replace it by id.
import { useCallback, useEffect, useId, useState } from "react";

import { createEmitter } from "@/utils/emitter";

const paneRequests = createEmitter();

export function openInPane(paneId, request) {
  paneRequests.emit({ paneId, request });
}

/** `key` changes with each request, so that the pane opens it afresh. */
export function usePaneRequest(initialRequest) {
  const id = useId();
  const [{ request, key }, setState] = useState({ request: initialRequest, key: 0 });
  const setRequest = useCallback(
    (nextRequest) => setState((previous) => ({ request: nextRequest, key: previous.key + 1 })),
    [],
  );

  useEffect(
    () =>
      paneRequests.subscribe((event) => {
        if (event.paneId === id) setRequest(event.request);
      }),
    [id, setRequest],
  );

  return { id, key, request, setRequest };
}
