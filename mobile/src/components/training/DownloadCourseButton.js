// Retries a course's failed download, or starts one that waits for Wi-Fi. Otherwise it is absent.
import { useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { Button } from "@/components/ui";
import { t } from "@/i18n";
import { selectIsWifiRequired } from "@/store/sync.store";
import { useDownloadCourseMutation } from "@/store/training.store";
import { formatByteCount } from "@/utils/format";

export function DownloadCourseButton({ course: { id, downloadState, byteCount } }) {
  const [downloadCourse] = useDownloadCourseMutation();
  const isDeferred = useSelector(selectIsWifiRequired) && downloadState === "none";
  if (!isDeferred && downloadState !== "failed") return null;

  const labelKey = isDeferred ? "training.downloadNow" : "training.retryDownload";
  return (
    <Button
      variant="secondary"
      icon="cloud-download-outline"
      label={t(labelKey, { size: formatByteCount(byteCount) })}
      isCompact
      onPress={() => reportFailure(downloadCourse(id))}
    />
  );
}
