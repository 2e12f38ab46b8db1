// Asks for the type of a new report, and opens its form.
import { useRouter } from "expo-router";
import { useState } from "react";

import { showErrorNotice } from "@/components/notices/showNotice";
import { getTitle, ICON_BY_TYPE } from "@/components/reports/describeReport";
import { BottomSheet, Button, CardList, Row } from "@/components/ui";
import { t } from "@/i18n";
import { useCreateReportIdMutation } from "@/store/reports.store";
import { REPORT_TYPES } from "@/utils/reports/content";

export function NewReportButton() {
  const router = useRouter();
  const [createReportId] = useCreateReportIdMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function startReport(type) {
    setIsSheetOpen(false);
    const { data: reportId } = await createReportId();
    if (reportId) router.push(`/drafts/${reportId}?type=${type}`);
    else showErrorNotice(t("common.loadFailed"));
  }

  return (
    <>
      <Button
        isCompact
        icon="add"
        label={t("reports.newReport")}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("reports.chooseType")}
      >
        <CardList>
          {REPORT_TYPES.map((type) => (
            <Row
              key={type}
              title={getTitle({ type })}
              subtitle={t(`reports.typeHints.${type}`)}
              icon={ICON_BY_TYPE[type]}
              accent="teal"
              onPress={() => startReport(type)}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
