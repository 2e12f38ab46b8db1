// "Download all" with its progress, the Wi-Fi setting, and the way to the readiness check.
import { useRouter } from "expo-router";
import { useDispatch, useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { DownloadAllRow } from "@/components/settings/DownloadAllRow";
import { CardList, Row, SectionHeader, SwitchRow } from "@/components/ui";
import { t } from "@/i18n";
import { selectSettings, updateWifiOnly } from "@/store/settings.store";

export function DownloadsSection() {
  const dispatch = useDispatch();
  const router = useRouter();
  const { isWifiOnly } = useSelector(selectSettings);
  return (
    <>
      <SectionHeader title={t("settings.downloads")} />
      <CardList>
        <DownloadAllRow />
        <SwitchRow
          icon="wifi"
          accent="sky"
          title={t("settings.wifiOnly")}
          subtitle={t("settings.wifiOnlyHint")}
          value={isWifiOnly}
          onChange={(value) => reportFailure(dispatch(updateWifiOnly(value)))}
        />
        <Row
          icon="shield-checkmark"
          accent="teal"
          title={t("readiness.title")}
          subtitle={t("settings.readinessHint")}
          onPress={() => router.push("/readiness")}
        />
      </CardList>
    </>
  );
}
