// What bulletins add to Home.
import { HAZARD_LEVELS } from "@/components/content/hazardLevels";
import { ATTENTION_RANKS } from "@/components/home/attentionRanks";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";
import { formatTimeAgo, joinDetails } from "@/utils/format";

const RANK_BY_LEVEL = {
  critical: ATTENTION_RANKS.critical,
  warning: ATTENTION_RANKS.high,
  caution: ATTENTION_RANKS.normal,
};

function createAttentionItem({ id, level, title, publishedAt, needsAcknowledgement }, now) {
  return {
    href: `/bulletins/${id}`,
    title,
    subtitle: joinDetails(
      t("bulletins.levelTitle", { level: t(`bulletins.levels.${level}`) }),
      formatTimeAgo(publishedAt, now),
    ),
    icon: HAZARD_LEVELS[level].icon,
    accent: HAZARD_LEVELS[level].accent,
    rank: RANK_BY_LEVEL[level],
    needsAcknowledgement,
  };
}

export function useBulletinSummary() {
  const now = useNow();
  const query = useListBulletinsQuery();
  const bulletins = query.data ?? [];
  return {
    query,
    tile: {
      label: t("bulletins.unreadTile"),
      value: bulletins.filter((bulletin) => !bulletin.readAt).length,
      icon: "megaphone",
      accent: "sky",
      href: "/safety",
    },
    attentionItems: bulletins
      .filter((bulletin) => bulletin.needsAcknowledgement || !bulletin.readAt)
      .map((bulletin) => createAttentionItem(bulletin, now)),
  };
}
