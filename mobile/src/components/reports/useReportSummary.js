// What reports add to Home. Others can see that screen, so it shows no report text and no type.
import { ATTENTION_RANKS } from "@/components/home/attentionRanks";
import {
  describeAttention,
  describeState,
  getReportHref,
} from "@/components/reports/describeReport";
import { t } from "@/i18n";
import { useListReportsQuery } from "@/store/reports.store";
import { joinDetails } from "@/utils/format";

function createAttentionItem(report) {
  const isUnsentEmergency = report.status === "queued" && report.content.emergency;
  const attention = isUnsentEmergency
    ? { label: t("reports.updates.emergency"), accent: "red", icon: "alert-circle" }
    : describeAttention(report);
  if (!attention) return [];
  const { label, ...appearance } = attention;
  return {
    ...appearance,
    href: getReportHref(report),
    title: label,
    subtitle: joinDetails(t("reports.yourReport"), !report.conflict && describeState(report)),
    rank: isUnsentEmergency ? ATTENTION_RANKS.critical : ATTENTION_RANKS.normal,
  };
}

export function useReportSummary() {
  const query = useListReportsQuery();
  const attentionItems = (query.data ?? []).flatMap(createAttentionItem);
  return {
    query,
    tile: {
      label: t("reports.updatesTile"),
      value: attentionItems.length,
      icon: "chatbubble",
      accent: "teal",
      href: attentionItems.length === 1 ? attentionItems[0].href : "/reports",
    },
    attentionItems,
  };
}
