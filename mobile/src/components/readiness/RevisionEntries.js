// Revisions with their effective dates and whether all their pages are on the device.
import { useRouter } from "expo-router";

import { describeRevision } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { DownloadStatus } from "@/components/library/DownloadStatus";
import { Badge, BadgeGroup, CardList, Row } from "@/components/ui";
import { t } from "@/i18n";

function EntryStatus({ entry: { document, revision, isStored } }) {
  if (isStored) {
    const label = t("readiness.complete", { count: revision.pageCount });
    return <Badge accent="green" icon="checkmark" label={label} />;
  }
  if (revision.downloadError === "corrupt") {
    return <Badge accent="red" icon="alert-circle-outline" label={t("readiness.filesMissing")} />;
  }
  return <DownloadStatus document={document} revision={revision} />;
}

export function RevisionEntries({ entries }) {
  const router = useRouter();
  return (
    <CardList>
      {entries.map((entry) => (
        <Row
          key={entry.revision.id}
          leading={<DocumentCover document={entry.document} width={40} />}
          title={entry.document.title}
          subtitle={describeRevision(entry.revision)}
          onPress={() => router.push(`/revisions/${entry.revision.id}`)}
        >
          <BadgeGroup>
            <EntryStatus entry={entry} />
          </BadgeGroup>
        </Row>
      ))}
    </CardList>
  );
}
