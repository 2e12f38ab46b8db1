// Says that a submitted report has not left the device, and what the reporter can do about it.
import { Linking } from "react-native";
import { useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { showErrorNotice } from "@/components/notices/showNotice";
import { Button, StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { useRemovePhotoMutation } from "@/store/reports.store";

function callNumber(number) {
  // "+47 (0) 64 81" is dialled without the trunk prefix in its parentheses.
  const digits = number.replace(/\(0\)|[^\d+]/g, "");
  Linking.openURL(`tel:${digits}`).catch(() => showErrorNotice(t("reports.detail.callFailed")));
}

export function EmergencyNotice() {
  const { dutyPhone } = useSelector(selectAccount).organization;
  return (
    <StatusCard
      role="alert"
      accent="red"
      icon="alert-circle"
      title={t("reports.detail.emergencyQueued")}
      subtitle={t(`reports.detail.${dutyPhone ? "emergencyQueuedHint" : "emergencyQueuedNoPhone"}`)}
    >
      {dutyPhone ? (
        <Button
          variant="danger"
          icon="call"
          maxFontSizeMultiplier={1.4}
          label={t("reports.detail.call", { number: dutyPhone })}
          onPress={() => callNumber(dutyPhone)}
        />
      ) : null}
    </StatusCard>
  );
}

export function QueuedNotice({ report: { id, content, photos } }) {
  const [removePhoto] = useRemovePhotoMutation();
  const failedIndex = photos.findIndex((photo) => photo.hasUploadFailed);
  return (
    <>
      {content.emergency && <EmergencyNotice />}
      {!content.emergency && failedIndex === -1 && (
        <StatusCard
          accent="slate"
          icon="cloud-upload"
          title={t("reports.detail.queued")}
          subtitle={t("reports.detail.queuedHint")}
        />
      )}
      {failedIndex >= 0 && (
        <StatusCard
          accent="amber"
          icon="image"
          title={t("reports.photos.uploadFailed", { number: failedIndex + 1 })}
          subtitle={t("reports.photos.uploadFailedHint")}
        >
          <Button
            isCompact
            label={t("reports.photos.submitWithout")}
            onPress={() =>
              reportFailure(removePhoto({ reportId: id, key: photos[failedIndex].key }))
            }
          />
        </StatusCard>
      )}
    </>
  );
}
