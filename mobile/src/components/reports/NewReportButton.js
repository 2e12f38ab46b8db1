// Asks for the type of a new report, and opens its form.
import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { showErrorNotice } from "@/components/notices/showNotice";
import { getTitle, ICON_BY_TYPE } from "@/components/reports/describeReport";
import { BottomSheet, Button, CardList, Icon, Row, Touchable } from "@/components/ui";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { t } from "@/i18n";
import { useCreateReportIdMutation } from "@/store/reports.store";
import { MIN_TOUCH_SIZE, radii, useTheme } from "@/theme";
import { REPORT_TYPES } from "@/utils/reports/content";

export function NewReportButton() {
  const { colors } = useTheme();
  const router = useRouter();
  const [createReportId] = useCreateReportIdMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const openSheet = () => setIsSheetOpen(true);

  async function startReport(type) {
    setIsSheetOpen(false);
    const { data: reportId } = await createReportId();
    if (reportId) router.push(`/drafts/${reportId}?type=${type}`);
    else showErrorNotice(t("common.loadFailed"));
  }

  return (
    <>
      {isNarrow ? (
        <Touchable
          aria-label={t("reports.newReport")}
          onPress={openSheet}
          style={[styles.iconButton, { backgroundColor: colors.primary }]}
        >
          <Icon name="add" size={24} color="onPrimary" />
        </Touchable>
      ) : (
        <Button isCompact icon="add" label={t("reports.newReport")} onPress={openSheet} />
      )}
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

const styles = StyleSheet.create({
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
});
