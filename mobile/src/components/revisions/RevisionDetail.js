// One revision and its document's history, which a tablet shows beside it.
import { useRouter } from "expo-router";

import { AcknowledgementReceipt } from "@/components/acknowledgements/AcknowledgementReceipt";
import { describeRevisionSize } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { DownloadStatus } from "@/components/library/DownloadStatus";
import { RevisionFooter } from "@/components/revisions/RevisionFooter";
import { RevisionList } from "@/components/revisions/RevisionList";
import { RevisionStateCard } from "@/components/revisions/RevisionStateCard";
import {
  BadgeGroup,
  CardList,
  ListDetail,
  Row,
  ScreenContent,
  SectionHeader,
  WithoutInsets,
} from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { formatDateTime } from "@/utils/format";

export function RevisionDetail({ document, revision }) {
  const router = useRouter();
  const isTablet = useIsTablet();
  // A superseded revision is never downloaded again.
  const isObtainable = !revision.isSuperseded || revision.isReadable;

  const history = (
    <>
      <SectionHeader title={t("revisions.history")} />
      <RevisionList
        revisions={document.revisions}
        selectedId={revision.id}
        onSelect={(revisionId) => router.setParams({ revisionId })}
      />
    </>
  );

  const detail = (
    <>
      <WithoutInsets bottom={isObtainable}>
        <ScreenContent key={revision.id}>
          <RevisionStateCard document={document} revision={revision} />
          {revision.acknowledgement && (
            <AcknowledgementReceipt acknowledgement={revision.acknowledgement} />
          )}
          <CardList>
            <Row
              leading={<DocumentCover document={document} />}
              title={t("revisions.published", { time: formatDateTime(revision.publishedAt) })}
              subtitle={describeRevisionSize(revision)}
            >
              {isObtainable && (
                <BadgeGroup>
                  <DownloadStatus document={document} revision={revision} />
                </BadgeGroup>
              )}
            </Row>
          </CardList>
          {!isTablet && history}
        </ScreenContent>
      </WithoutInsets>
      {isObtainable && <RevisionFooter document={document} revision={revision} />}
    </>
  );

  if (!isTablet) return detail;
  return <ListDetail list={<ScreenContent>{history}</ScreenContent>} detail={detail} />;
}
