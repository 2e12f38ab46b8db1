// Gives a slide the URI of a stored file, or explains why it cannot be shown.
import { useState } from "react";

import { reportFailure } from "@/components/notices/reportFailure";
import { TransferStatus } from "@/components/sync/TransferStatus";
import { DownloadCourseButton } from "@/components/training/DownloadCourseButton";
import { MediaFrame, MediaNotice } from "@/components/training/MediaFrame";
import { Button } from "@/components/ui";
import { t } from "@/i18n";
import { useGetMediaUrisQuery, useRepairCourseMediaMutation } from "@/store/training.store";

/** Renders `children({ uri, onError })`. An error starts a check of the stored files. */
export function StoredMedia({ course, media, children }) {
  const { currentData: uriBySha256, isError, refetch } = useGetMediaUrisQuery(course.id);
  const [repairCourseMedia] = useRepairCourseMediaMutation();
  const [hasFailed, setHasFailed] = useState(false);
  const uri = uriBySha256?.[media.sha256];
  // The repair deletes a damaged file. Its replacement gets a new try.
  if (hasFailed && !uri) setHasFailed(false);

  function reportError() {
    setHasFailed(true);
    reportFailure(repairCourseMedia());
  }

  function retryMedia() {
    setHasFailed(false);
    refetch();
    reportFailure(repairCourseMedia());
  }

  const retryButton = <Button variant="link" label={t("common.retry")} onPress={retryMedia} />;
  if (hasFailed || isError) {
    return (
      <MediaNotice icon="alert-circle-outline" title={t("training.media.damaged")}>
        {retryButton}
      </MediaNotice>
    );
  }
  if (uriBySha256 && !uri) {
    return (
      <MediaNotice icon="cloud-download-outline" title={t("training.media.missing")}>
        {course.downloadState === "ready" ? (
          retryButton
        ) : (
          <TransferStatus content={course} title={course.title} />
        )}
        <DownloadCourseButton course={course} />
      </MediaNotice>
    );
  }
  return <MediaFrame size={media}>{uri && children({ uri, onError: reportError })}</MediaFrame>;
}
