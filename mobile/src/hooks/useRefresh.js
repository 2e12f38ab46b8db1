// Pull-to-refresh props for ScreenContent. Only the user's own refresh shows the spinner.
import { useState } from "react";
import { useDispatch } from "react-redux";

import { syncNow } from "@/store/sync.store";

export function useRefresh() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
