// Opens a revision, and acknowledges it once it has been opened.
import { useRouter } from "expo-router";

import { AcknowledgeButton } from "@/components/acknowledgements/AcknowledgeButton";
import { reportFailure } from "@/components/notices/reportFailure";
import { Button, Columns, Footer } from "@/components/ui";
import { t } from "@/i18n";
import { useDownloadDocumentMutation } from "@/store/library.store";

export function RevisionFooter({ document, revision }) {
  const router = useRouter();
  const [downloadDocument] = useDownloadDocumentMutation();
  const { needsAcknowledgement, openedAt, downloadState, isReadable } = revision;
  const isDownloadOffered = !isReadable && (document.isRemoved || downloadState === "failed");
  const openHint = needsAcknowledgement && !openedAt ? t("revisions.openFirst") : undefined;
  const variant = needsAcknowledgement && openedAt ? "secondary" : "primary";

  return (
    <Footer hint={isReadable ? openHint : t("revisions.downloadFirst")}>
      <Columns>
        {isDownloadOffered ? (
          <Button
            variant={variant}
            label={t("library.download")}
            onPress={() => reportFailure(downloadDocument(document.id))}
          />
        ) : (
          <Button
            variant={variant}
            label={t("revisions.open")}
            disabled={!isReadable}
            onPress={() => router.push(`/reader/${document.id}?revisionId=${revision.id}`)}
          />
        )}
        {needsAcknowledgement && (
          <AcknowledgeButton
            targetType="revision"
            targetId={revision.id}
            disabledReason={openHint}
          />
        )}
      </Columns>
    </Footer>
  );
}
