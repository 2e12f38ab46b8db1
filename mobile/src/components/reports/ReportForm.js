// The screen on which a draft is written. A tablet shows the event and its context side by side.
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import { ConfidentialNotice } from "@/components/reports/ConfidentialNotice";
import { DeleteDraftButton } from "@/components/reports/DeleteDraftButton";
import { describeState, getTitle } from "@/components/reports/describeReport";
import { FormBanner } from "@/components/reports/FormBanner";
import { LeaveGuard } from "@/components/reports/LeaveGuard";
import { PhotoField } from "@/components/reports/PhotoField";
import { ContextFields, EventFields } from "@/components/reports/ReportFields";
import { useDraftEditor } from "@/components/reports/useDraftEditor";
import { Badge, Footer, FooterActions, Header, Screen, ScreenContent } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { t } from "@/i18n";
import { selectSyncStatus } from "@/store/sync.store";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format";

const TWO_COLUMN_WIDTH = 1040;
const HEADER_ACTIONS_MIN_WINDOW_WIDTH = 640;
const HEADER_ACTIONS_WIDTH = 280;

function describeFirstError(errors) {
  const [field, code] = Object.entries(errors)[0] ?? [];
  const values = field && {
    field: t(`reports.fields.${field}`),
    error: t(`reports.errors.${code}`),
  };
  return values && t("reports.form.submitBlocked", values);
}

export function ReportForm({ draft }) {
  const { isOnline } = useSelector(selectSyncStatus);
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // In landscape, a header and a footer would fill the space above the keyboard.
  const hasFooter = !isShortWindow || width < HEADER_ACTIONS_MIN_WINDOW_WIDTH;
  const editor = useDraftEditor(draft);
  const { content, report, autosave } = editor;
  // A submitted report takes no photo, so one that is still being converted would be lost.
  const blockedReason = editor.photoRequest.isLoading
    ? t("reports.form.addingPhotos")
    : describeFirstError(editor.errors);
  const offlineLabel = !isOnline && t("reports.form.offline");
  const isHeaderFull = isNarrow || !hasFooter;
  const saveState = joinDetails(
    report ? describeState(report) : t("reports.form.notSaved"),
    isHeaderFull && offlineLabel,
  );
  const actions = [
    { variant: "secondary", label: t("reports.form.saveDraft"), onPress: editor.save },
    {
      label: t("reports.form.submit"),
      accessibilityHint: blockedReason,
      disabled: Boolean(blockedReason),
      isLoading: editor.isSubmitting,
      onPress: editor.submit,
    },
  ];
  return (
    <Screen>
      <Header
        title={getTitle(content)}
        subtitle={hasFooter ? saveState : (blockedReason ?? saveState)}
        onBack={useGoBack()}
      >
        {offlineLabel && !isHeaderFull && (
          <Badge label={offlineLabel} icon="cloud-offline-outline" />
        )}
        <DeleteDraftButton onDelete={editor.remove} />
        {!hasFooter && (
          <View style={styles.headerActions}>
            <FooterActions actions={actions} />
          </View>
        )}
      </Header>
      <FormBanner editor={editor} />
      <ScreenContent
        maxWidth={TWO_COLUMN_WIDTH}
        ScrollComponent={KeyboardAwareScrollView}
        bottomOffset={(hasFooter ? footerHeight : 0) + spacing.lg}
      >
        <View style={styles.columns}>
          <View style={styles.column}>
            {content.type === "confidential" && <ConfidentialNotice />}
            <EventFields editor={editor} />
          </View>
          <View style={styles.column}>
            <ContextFields editor={editor} />
            <PhotoField
              reportId={draft.reportId}
              photos={report?.photos ?? []}
              request={editor.photoRequest}
              onAdd={editor.addPhotos}
            />
          </View>
        </View>
      </ScreenContent>
      {hasFooter && (
        <KeyboardStickyView
          testID="form-footer"
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Footer hint={isShortWindow && isKeyboardVisible ? undefined : blockedReason}>
            <FooterActions actions={actions} />
          </Footer>
        </KeyboardStickyView>
      )}
      <LeaveGuard autosave={autosave} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { width: HEADER_ACTIONS_WIDTH },
  // Both columns stay mounted when they wrap, so a rotation keeps the focus and the keyboard.
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: spacing.lg },
});
