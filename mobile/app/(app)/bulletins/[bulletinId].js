// One bulletin, with its checklist and acknowledgement.
import { useLocalSearchParams } from "expo-router";

import { BulletinDetail, describePublication } from "@/components/bulletins/BulletinDetail";
import { MissingItem } from "@/components/sync/MissingItem";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";

export default function BulletinScreen() {
  const { bulletinId } = useLocalSearchParams();
  const bulletinsQuery = useListBulletinsQuery();
  const bulletin = bulletinsQuery.data?.find(({ id }) => id === bulletinId);
  return (
    <Screen>
      <Header
        title={t("bulletins.title")}
        subtitle={bulletin && describePublication(bulletin)}
        onBack={useGoBack()}
      />
      {bulletin ? (
        <BulletinDetail bulletin={bulletin} />
      ) : (
        <MissingItem
          query={bulletinsQuery}
          icon="megaphone"
          title={t("bulletins.missing")}
          hint={t("bulletins.missingHint")}
        />
      )}
    </Screen>
  );
}
