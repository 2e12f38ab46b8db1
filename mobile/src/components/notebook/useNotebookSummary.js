// What the Notebook adds to Home.
import { ATTENTION_RANKS } from "@/components/home/attentionRanks";
import { t } from "@/i18n";
import { useCountEntriesToReviewQuery } from "@/store/annotations.store";

function createAttentionItem(count) {
  return {
    href: "/notebook",
    title: t("annotations.attentionTitle", { count }),
    subtitle: t("annotations.attentionHint"),
    icon: "create",
    accent: "amber",
    rank: ATTENTION_RANKS.normal,
  };
}

export function useNotebookSummary() {
  const query = useCountEntriesToReviewQuery();
  return { query, attentionItems: query.data > 0 ? [createAttentionItem(query.data)] : [] };
}
