// The notification permission in Settings. Only the system's settings can change it.
import { useDispatch, useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { CardList, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import {
  openNotificationSettings,
  selectNotificationPermission,
} from "@/store/notifications.store";

export function NotificationsSection() {
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  if (permission === "unknown") return null;
  const isGranted = permission === "granted";
  return (
    <>
      <SectionHeader title={t("notifications.section")} />
      <CardList>
        <Row
          icon={isGranted ? "notifications" : "notifications-off"}
          accent={isGranted ? "sky" : "amber"}
          title={t(`notifications.${permission}.title`)}
          subtitle={t(`notifications.${permission}.hint`)}
          onPress={() =>
            reportFailure(dispatch(openNotificationSettings()), t("notifications.settingsFailed"))
          }
        />
      </CardList>
    </>
  );
}
