// The form of a new or saved draft. A report that is no longer a draft opens read-only.
import { Redirect, useLocalSearchParams } from "expo-router";
import { useId } from "react";

import { ReportForm } from "@/components/reports/ReportForm";
import { Header, QueryView, Screen, ScreenContent } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useOpenDraftQuery } from "@/store/reports.store";

export default function DraftScreen() {
  const goBack = useGoBack();
  const { reportId, type } = useLocalSearchParams();
  const draftQuery = useOpenDraftQuery({ reportId, type, editorId: useId() });
  const draft = draftQuery.currentData;
  if (draft) return <ReportForm key={reportId} draft={draft} />;
  return (
    <Screen>
      <Header title={t("reports.statuses.draft")} onBack={goBack} />
      <ScreenContent>
        <QueryView query={draftQuery}>{() => <Redirect href={`/reports/${reportId}`} />}</QueryView>
      </ScreenContent>
    </Screen>
  );
}
