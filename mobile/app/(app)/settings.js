import Constants from "expo-constants";

import { NotificationsSection } from "@/components/notifications/NotificationsSection";
import { AccountSection } from "@/components/settings/AccountSection";
import { DisplaySection } from "@/components/settings/DisplaySection";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { Header, Screen, ScreenContent, SectionHeader, Text } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";

export default function SettingsScreen() {
  return (
    <Screen>
      <Header title={t("settings.title")} onBack={useGoBack()} />
      <ScreenContent>
        <DisplaySection />
        <NotificationsSection />
        <SectionHeader title={t("settings.account")} />
        <AccountSection />
        <SignOutButton />
        <Text variant="secondary" color="textTertiary" align="center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
