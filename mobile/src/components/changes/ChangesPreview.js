// The first changes of a revision on its detail screen, and the revisions that the user skipped.
import { useRouter } from "expo-router";

import { ChangeRow } from "@/components/changes/ChangeRow";
import { describeEmptyList } from "@/components/changes/describeChangeList";
import { RewrittenNotice } from "@/components/changes/RewrittenNotice";
import { useChangeList } from "@/components/changes/useChangeList";
import { useChangeSummaries } from "@/components/changes/useChangeSummaries";
import { useOpenChange } from "@/components/changes/useOpenChange";
import { CardList, QueryView, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { listChanges, listSkippedRevisions } from "@/utils/changes";

const PREVIEW_CHANGE_COUNT = 4;
const PREVIEW_LINE_COUNT = 4;

export function ChangesPreview({ document, revision }) {
  const router = useRouter();
  const { query, baseRevision, findAnnotation } = useChangeList(document, revision.id);
  const openChange = useOpenChange(document, revision);
  const summarizeChanges = useChangeSummaries();
  if (!baseRevision) return null;

  const openList = (revisionId) => router.push(`/changes/${revisionId}`);
  const pageCount = query.currentData?.changedPageCount;
  const skippedRevisions = listSkippedRevisions(document, revision.id);

  function renderChanges(changeList) {
    if (changeList.isRewritten) return <RewrittenNotice onPress={() => openList(revision.id)} />;
    const changes = listChanges(changeList).sort((a, b) => b.hasNumberChange - a.hasNumberChange);
    const { icon, title, hint } = describeEmptyList(changeList, baseRevision);
    const hiddenCount = changes.length - PREVIEW_CHANGE_COUNT;
    return (
      <CardList>
        {changes.length === 0 && <Row icon={icon} accent="slate" title={title} subtitle={hint} />}
        {changes.slice(0, PREVIEW_CHANGE_COUNT).map((change) => (
          <ChangeRow
            key={change.id}
            change={change}
            annotation={findAnnotation(change)}
            hasTitle
            numberOfLines={PREVIEW_LINE_COUNT}
            onOpen={openChange}
          />
        ))}
        {hiddenCount > 0 && (
          <Row
            title={t("changes.more", { count: hiddenCount })}
            onPress={() => openList(revision.id)}
          />
        )}
      </CardList>
    );
  }

  return (
    <>
      <SectionHeader
        title={t("changes.title")}
        actionLabel={pageCount ? t("changes.allPages", { count: pageCount }) : undefined}
        onAction={() => openList(revision.id)}
      />
      <QueryView query={query}>{renderChanges}</QueryView>
      {skippedRevisions.length > 0 && (
        <CardList>
          {skippedRevisions.map(({ id, version }) => (
            <Row
              key={id}
              icon="git-compare"
              accent="blue"
              title={t("changes.skipped", { version })}
              subtitle={summarizeChanges(id)}
              onPress={() => openList(id)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
