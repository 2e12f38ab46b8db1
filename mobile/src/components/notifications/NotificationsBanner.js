// Warns on Home that the user will not be alerted to urgent bulletins.
import { useDispatch, useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { Banner } from "@/components/ui";
import { t } from "@/i18n";
import {
  openNotificationSettings,
  selectNotificationPermission,
} from "@/store/notifications.store";

export function NotificationsBanner() {
  const dispatch = useDispatch();
  if (useSelector(selectNotificationPermission) !== "denied") return null;
  return (
    <Banner
      accent="amber"
      icon="notifications-off"
      message={t("notifications.deniedBanner")}
      actionLabel={t("notifications.turnOn")}
      onAction={() =>
        reportFailure(dispatch(openNotificationSettings()), t("notifications.settingsFailed"))
      }
    />
  );
}
