// Connects a visible app's account to the PushService: permission, token and the event socket.

import { PUSH_TOKEN_STEP } from "@/services/sync/syncWorker";
import { logError } from "@/utils/logError";

/** Returns the stop function at once, because the permission prompt waits for the user. */
export function startPushSession({ context, appState, onPermission }) {
  const { push } = context;
  let isStopped = false;
  let closeSocket = null;

  async function refreshPermission() {
    onPermission(await push.hasPermission());
  }

  async function registerPushToken() {
    context.unsentPushToken = await push.register();
    context.requestSync({ collections: [PUSH_TOKEN_STEP] });
    await refreshPermission();
  }

  async function openSocket() {
    const token = await context.api.getToken();
    if (isStopped) return;
    closeSocket ??= push.onReceive(token, (collections) => context.requestSync({ collections }));
  }

  function runSteps(...steps) {
    steps.forEach((step) => step().catch((error) => logError("pushSession", error)));
  }

  runSteps(registerPushToken, openSocket);
  // Meanwhile the user may have changed the permission, or unlocked the keychain.
  const unsubscribe = appState.onForeground(() => runSteps(refreshPermission, openSocket));

  return () => {
    isStopped = true;
    unsubscribe();
    closeSocket?.();
  };
}
