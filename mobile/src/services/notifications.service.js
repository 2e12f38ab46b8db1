// Raises one local notification for each new item that a pull finds. A collection takes part by
// defining `listNotifications`; the pull stores them in its own transaction, and they are presented
// afterwards, so that a kill between the two loses none.

import { putPushToken } from "@/api/push.api";
import { listPendingNotifications, markNotificationPresented } from "@/db/notification.repository";
import { t } from "@/i18n";
import { formatDate } from "@/utils/format";
import { logError } from "@/utils/logError";
import { describeDocument } from "@/utils/revisions";

/**
 * @typedef {object} Notification
 * @property {string} id Names the event. An account is notified of an id once on a device.
 * @property {string} title
 * @property {string} body Shown on the lock screen, so never a report's text.
 * @property {boolean} isUrgent
 * @property {{type: string, id: string}} target What a tap opens.
 */

/** A newly assigned document announces no revision that is already superseded. */
export function listRevisionNotifications(documents, now) {
  return documents.flatMap((document) =>
    describeDocument(document, now)
      .revisions.filter((revision) => !revision.isSuperseded)
      .map(({ id, version, effectiveDate }) => ({
        id: `revision-${id}`,
        title: t("notifications.revisionTitle"),
        body: t("notifications.revisionBody", {
          title: document.title,
          version,
          date: formatDate(effectiveDate),
        }),
        isUrgent: false,
        target: { type: "revision", id },
      })),
  );
}

export function listBulletinNotifications(bulletins) {
  return bulletins.map(({ id, level, title }) => ({
    id: `bulletin-${id}`,
    title: t(`notifications.bulletinTitle.${level}`),
    body: title,
    isUrgent: level !== "caution",
    target: { type: "bulletin", id },
  }));
}

/** A step of the sync, and not an outbox item: the user wrote nothing, so nothing shows as queued. */
export async function sendPushToken(context) {
  if (context.unsentPushToken) {
    await putPushToken(context.api, context.unsentPushToken);
    context.unsentPushToken = null;
  }
}

/** Never rejects: a notification that the system refuses stays pending for the next sync. */
export async function presentPendingNotifications({ database, push }) {
  try {
    for (const notification of await listPendingNotifications(database)) {
      await push.present(notification);
      await markNotificationPresented(database, notification.id);
    }
  } catch (error) {
    logError("presentPendingNotifications", error);
  }
}
