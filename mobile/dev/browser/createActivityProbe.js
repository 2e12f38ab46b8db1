// Tells the end-to-end tests when the app has finished its work, so that the screen stays still.
import { getSessionManager } from "@/services/session/sessionManager";
import { serviceApi } from "@/store/serviceApi";

export function createActivityProbe(adapters, store) {
  return {
    waitForWorkers: () => getSessionManager(adapters).waitUntilIdle(),
    hasRunningQueries: () => store.dispatch(serviceApi.util.getRunningQueriesThunk()).length > 0,
  };
}
