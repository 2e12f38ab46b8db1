// The readiness check, which shows offline that each revision is on the device.
import { useEffect } from "react";

import { EmptyLibrary } from "@/components/library/EmptyLibrary";
import { CheckFooter } from "@/components/readiness/CheckFooter";
import { ReadinessReport } from "@/components/readiness/ReadinessReport";
import { useReadiness } from "@/components/readiness/useReadiness";
import { Header, QueryView, Screen, ScreenContent, TABLET_CONTENT_WIDTH } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useVerifyFileSizesMutation } from "@/store/storage.store";

export default function ReadinessScreen() {
  const readiness = useReadiness();
  const [verifyFileSizes] = useVerifyFileSizesMutation();

  // The screen says that every page is on the device, so it does not rely on the last launch's check.
  useEffect(() => {
    verifyFileSizes();
  }, [verifyFileSizes]);

  return (
    <Screen>
      <Header title={t("readiness.title")} onBack={useGoBack()} />
      <ScreenContent maxWidth={TABLET_CONTENT_WIDTH}>
        <QueryView query={readiness.query}>
          {(documents) =>
            documents.length > 0 ? <ReadinessReport readiness={readiness} /> : <EmptyLibrary />
          }
        </QueryView>
      </ScreenContent>
      <CheckFooter />
    </Screen>
  );
}
