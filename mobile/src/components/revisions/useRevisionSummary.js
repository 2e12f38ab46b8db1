// What revisions add to Home.
import { useChangeSummaries } from "@/components/changes/useChangeSummaries";
import { ATTENTION_RANKS } from "@/components/home/attentionRanks";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";
import { formatShortDate, joinDetails } from "@/utils/format";

function createAttentionItem({ title }, { id, version, effectiveDate, isFuture }, changeSummary) {
  return {
    href: `/revisions/${id}`,
    title: t("revisions.itemTitle", { title, version }),
    subtitle: joinDetails(
      t(isFuture ? "library.effectiveOn" : "revisions.inForce", {
        date: formatShortDate(effectiveDate),
      }),
      changeSummary,
    ),
    icon: "book",
    accent: "blue",
    rank: isFuture ? ATTENTION_RANKS.normal : ATTENTION_RANKS.high,
    needsAcknowledgement: true,
  };
}

export function useRevisionSummary() {
  const query = useGetLibraryQuery();
  const summarizeChanges = useChangeSummaries();
  const attentionItems = (query.data ?? []).flatMap((document) =>
    document.revisions
      .filter((revision) => revision.needsAcknowledgement)
      .map((revision) => createAttentionItem(document, revision, summarizeChanges(revision.id))),
  );
  return { query, attentionItems };
}
