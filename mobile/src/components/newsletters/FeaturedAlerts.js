// The bulletins that a newsletter features, as far as they are on the device. Each opens its own.
import { useRouter } from "expo-router";

import { HAZARD_LEVELS } from "@/components/content/hazardLevels";
import { CardList, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";
import { joinDetails } from "@/utils/format";

function describeBulletin({ level, acknowledgement, needsAcknowledgement }) {
  return joinDetails(
    t("bulletins.levelTitle", { level: t(`bulletins.levels.${level}`) }),
    acknowledgement && t(`acknowledgements.badges.${acknowledgement.syncState}`),
    needsAcknowledgement && t("acknowledgements.pending"),
  );
}

export function FeaturedAlerts({ bulletinIds }) {
  const router = useRouter();
  const { data: bulletins = [] } = useListBulletinsQuery();
  const featured = bulletinIds.flatMap((id) => bulletins.find((item) => item.id === id) ?? []);
  if (featured.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("newsletters.featured", { count: featured.length })} />
      <CardList>
        {featured.map((bulletin) => (
          <Row
            key={bulletin.id}
            icon={HAZARD_LEVELS[bulletin.level].icon}
            accent={HAZARD_LEVELS[bulletin.level].accent}
            title={bulletin.title}
            subtitle={describeBulletin(bulletin)}
            onPress={() => router.push(`/bulletins/${bulletin.id}`)}
          />
        ))}
      </CardList>
    </>
  );
}
