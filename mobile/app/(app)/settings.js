// The account, display, notification, download and storage settings.
import Constants from "expo-constants";
import { useSelector } from "react-redux";

import { ExitDemoButton } from "@/components/demo/ExitDemoButton";
import { NotificationsSection } from "@/components/notifications/NotificationsSection";
import { AccountSection } from "@/components/settings/AccountSection";
import { DisplaySection } from "@/components/settings/DisplaySection";
import { DownloadsSection } from "@/components/settings/DownloadsSection";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { StorageSection } from "@/components/settings/StorageSection";
import {
  Header,
  Screen,
  ScreenContent,
  SectionHeader,
  TABLET_CONTENT_WIDTH,
  TabletColumns,
  Text,
} from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";

export default function SettingsScreen() {
  const { isDemo } = useSelector(selectAccount);
  return (
    <Screen>
      <Header title={t("settings.title")} onBack={useGoBack()} />
      <ScreenContent maxWidth={TABLET_CONTENT_WIDTH}>
        <TabletColumns>
          <>
            <SectionHeader title={t("settings.account")} />
            <AccountSection />
            <DisplaySection />
            <NotificationsSection />
            <DownloadsSection />
          </>
          <>
            <StorageSection />
            {isDemo ? (
              <ExitDemoButton variant="secondary" icon="log-out-outline" />
            ) : (
              <SignOutButton />
            )}
          </>
        </TabletColumns>
        <Text variant="secondary" color="textTertiary" align="center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
