// One revision and its document's history, which a tablet shows beside it.
import { AcknowledgementReceipt } from "@/components/acknowledgements/AcknowledgementReceipt";
import { ChangesPreview } from "@/components/changes/ChangesPreview";
import { describeRevisionSize } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { DownloadStatus } from "@/components/library/DownloadStatus";
import { RevisionFooter } from "@/components/revisions/RevisionFooter";
import { RevisionHistory } from "@/components/revisions/RevisionHistory";
import { RevisionStateCard } from "@/components/revisions/RevisionStateCard";
import {
  BadgeGroup,
  CardList,
  ListDetail,
  Row,
  ScreenContent,
  WithoutInsets,
} from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { formatDateTime } from "@/utils/format";

export function RevisionDetail({ document, revision }) {
  const isTablet = useIsTablet();
  // A superseded revision is never downloaded again.
  const isObtainable = !revision.isSuperseded || revision.isReadable;

  const history = <RevisionHistory document={document} revision={revision} />;

  const detail = (
    <>
      <WithoutInsets bottom={isObtainable}>
        <ScreenContent key={revision.id}>
          <RevisionStateCard document={document} revision={revision} />
          {revision.acknowledgement && (
            <AcknowledgementReceipt acknowledgement={revision.acknowledgement} />
          )}
          <ChangesPreview document={document} revision={revision} />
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

  return (
    <ListDetail
      phonePane="detail"
      list={<ScreenContent>{history}</ScreenContent>}
      detail={detail}
    />
  );
}
