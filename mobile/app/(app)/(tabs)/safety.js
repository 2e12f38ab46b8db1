// The bulletins and the newsletters, one list at a time.
import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { BulletinPane } from "@/components/bulletins/BulletinPane";
import { NewsletterPane } from "@/components/newsletters/NewsletterPane";
import { SafetyList } from "@/components/safety/SafetyList";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, ListDetail, Screen, SegmentedControl } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";
import { useListNewslettersQuery } from "@/store/newsletters.store";
import { joinDetails } from "@/utils/format";

const countUnread = (items) => items.filter((item) => !item.readAt).length;

function describeSection(section, { data: items = [] }) {
  const unreadCount = countUnread(items);
  return joinDetails(
    items.length > 0 && t(`${section}.count`, { count: items.length }),
    unreadCount > 0 && t("bulletins.unreadCount", { count: unreadCount }),
  );
}

function createSectionOption([section, { data: items = [] }]) {
  const count = countUnread(items);
  const newLabel = count > 0 && t("newsletters.tabNewCount", { count });
  return { value: section, label: joinDetails(t(`newsletters.tabs.${section}`), newLabel) };
}

export default function SafetyScreen() {
  const router = useRouter();
  const isTablet = useIsTablet();
  // A route parameter, so that Home's bulletin tile opens the bulletins whatever was shown last.
  const section = useLocalSearchParams().section === "newsletters" ? "newsletters" : "bulletins";
  const queryBySection = {
    bulletins: useListBulletinsQuery(),
    newsletters: useListNewslettersQuery(),
  };
  const [selectedIdBySection, setSelectedIdBySection] = useState({});
  const selectedId = selectedIdBySection[section];
  const hasItems = Object.values(queryBySection).some(({ data }) => data?.length > 0);
  const pane =
    section === "bulletins" ? (
      <BulletinPane bulletinId={selectedId} />
    ) : (
      <NewsletterPane newsletterId={selectedId} />
    );

  const openItem = useCallback(
    (id) => {
      if (isTablet) setSelectedIdBySection((selectedIds) => ({ ...selectedIds, [section]: id }));
      else router.push(`/${section}/${id}`);
    },
    [isTablet, router, section],
  );

  return (
    <Screen>
      <Header
        title={t("bulletins.safety")}
        subtitle={describeSection(section, queryBySection[section])}
      >
        <SyncBadge />
      </Header>
      <SyncBanner />
      <ListDetail
        list={
          <SafetyList
            section={section}
            query={queryBySection[section]}
            header={
              <SegmentedControl
                label={t("newsletters.tabsLabel")}
                options={Object.entries(queryBySection).map(createSectionOption)}
                value={section}
                onChange={(value) => router.setParams({ section: value })}
              />
            }
            selectedId={isTablet ? selectedId : null}
            onSelect={openItem}
          />
        }
        detail={(hasItems || selectedId) && pane}
      />
    </Screen>
  );
}
