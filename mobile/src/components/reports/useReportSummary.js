// What reports add to Home. Others can see that screen, so it shows no report text and no type.
import { ATTENTION_RANKS } from "@/components/home/attentionRanks";
import {
  describeAttention,
  describeState,
  getReportHref,
  GROUP_BY_STATUS,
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
    listHref: `/reports?group=${GROUP_BY_STATUS[report.status]}`,
    title: label,
    subtitle: joinDetails(t("reports.yourReport"), !report.conflict && describeState(report)),
    rank: isUnsentEmergency ? ATTENTION_RANKS.critical : ATTENTION_RANKS.normal,
  };
}

function getTileHref([firstItem, secondItem]) {
  if (!firstItem) return "/reports";
  return secondItem ? firstItem.listHref : firstItem.href;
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
      href: getTileHref(attentionItems),
    },
    attentionItems,
  };
}
