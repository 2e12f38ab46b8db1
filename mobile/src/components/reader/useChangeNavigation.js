// The change that the reader is showing, and the way to step through all of them in page order.
import { useEffect, useMemo, useRef, useState } from "react";

import { useGetChangeListQuery } from "@/store/changes.store";
import { listChangesInPageOrder } from "@/utils/changes";

function getLocation({ spans: [{ page, top }] }) {
  return { page, top };
}

export function useChangeNavigation({ revisionId, initialChangeId, showLocation }) {
  const { data: changeList } = useGetChangeListQuery(revisionId);
  const changes = useMemo(
    () => (changeList ? listChangesInPageOrder(changeList) : []),
    [changeList],
  );
  const [currentId, setCurrentId] = useState(initialChangeId);
  const index = changes.findIndex(({ id }) => id === currentId);
  const current = changes[index];

  const isInitialChangePending = useRef(Boolean(initialChangeId));
  useEffect(() => {
    if (!current || !isInitialChangePending.current) return;
    isInitialChangePending.current = false;
    showLocation(getLocation(current));
  }, [current, showLocation]);

  function showChange(change) {
    setCurrentId(change.id);
    showLocation(getLocation(change));
  }

  return {
    current,
    index,
    count: changes.length,
    showChange,
    stepChange: (step) => showChange(changes[(index + step + changes.length) % changes.length]),
    clearChange: () => setCurrentId(undefined),
  };
}
