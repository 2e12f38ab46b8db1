// One newsletter, with its articles, metrics and charts.
import { useLocalSearchParams } from "expo-router";

import { describeIssue, NewsletterDetail } from "@/components/newsletters/NewsletterDetail";
import { MissingItem } from "@/components/sync/MissingItem";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useListNewslettersQuery } from "@/store/newsletters.store";

export default function NewsletterScreen() {
  const { newsletterId } = useLocalSearchParams();
  const newslettersQuery = useListNewslettersQuery();
  const newsletter = newslettersQuery.data?.find(({ id }) => id === newsletterId);
  return (
    <Screen>
      <Header
        title={newsletter?.title ?? t("newsletters.title")}
        subtitle={newsletter && describeIssue(newsletter)}
        onBack={useGoBack()}
      />
      {newsletter ? (
        <NewsletterDetail newsletter={newsletter} />
      ) : (
        <MissingItem
          query={newslettersQuery}
          icon="newspaper"
          title={t("newsletters.missing")}
          hint={t("newsletters.missingHint")}
        />
      )}
    </Screen>
  );
}
