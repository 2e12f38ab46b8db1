// Replaces the screens after an error in rendering. Stored data is untouched, and a form that was
// open has saved itself while unmounting.
import { router } from "expo-router";
import { useEffect } from "react";

import { EmptyState, Screen, ScreenContent } from "@/components/ui";
import { t } from "@/i18n";
import { logError } from "@/utils/logError";

export function RecoveryScreen({ error, retry }) {
  useEffect(() => logError("render", error), [error]);

  // Retrying on the same route would render the screen that failed again.
  async function returnHome() {
    await retry();
    router.replace("/");
  }

  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="alert-circle"
          accent="red"
          title={t("common.crashed")}
          hint={t("common.crashedHint")}
          actionLabel={t("common.returnHome")}
          onAction={returnHome}
        />
      </ScreenContent>
    </Screen>
  );
}
