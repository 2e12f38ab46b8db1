// The PushService of a phone. No vendor is involved: the event socket says when to sync, and the app
// raises local notifications for what the sync finds.
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { openEventSocket } from "@/adapters/eventSocket";
import { t } from "@/i18n";

const INSTALLATION_ID_KEY = "installationId";

// Android only. Separate channels let a user silence routine updates and keep the urgent ones.
const CHANNEL_IMPORTANCE = {
  urgent: Notifications.AndroidImportance.MAX,
  routine: Notifications.AndroidImportance.DEFAULT,
};

// Android 13 shows no permission prompt until a channel exists. On iOS this does nothing.
function createChannels() {
  return Promise.all(
    Object.entries(CHANNEL_IMPORTANCE).map(([channelId, importance]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name: t(`notifications.channels.${channelId}`),
        importance,
      }),
    ),
  );
}

export function createDevicePushService({ serverUrl, network, appState, secureStorage, ids }) {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getInstallationId() {
    const storedId = await secureStorage.get(INSTALLATION_ID_KEY);
    if (storedId) {
      return storedId;
    }
    const installationId = ids.create();
    await secureStorage.set(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  return {
    /** Asks for permission if the system still allows it, and resolves with the push token. */
    async register() {
      await createChannels();
      await Notifications.requestPermissionsAsync();
      return getInstallationId();
    },

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    openSettings: () => Linking.openSettings(),

    onReceive: (token, listener) =>
      openEventSocket({ serverUrl, network, appState, token, listener }),

    /** Calls `listener` with the target of each tapped notification, once a tap. */
    onOpen(listener) {
      function openResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(openResponse);
      // The tap that launched the app came before any listener.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        openResponse(launchResponse);
      }
      return () => subscription.remove();
    },

    /** Presenting an `id` again replaces that notification. */
    async present({ id, title, body, isUrgent, target }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: { channelId: isUrgent ? "urgent" : "routine" },
      });
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
