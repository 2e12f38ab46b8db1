// The event's date and time. It is chosen in UTC, with the device's local time beside it.
import { startOfMinute } from "date-fns";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Field, Icon, Text, Touchable } from "@/components/ui";
import { useDeviceViews } from "@/hooks/useDeviceViews";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";
import { formatDateTime, formatLocalTime } from "@/utils/format";

export function EventTimeField({ value, onChange, error }) {
  const { colors, accents, isHighContrast } = useTheme();
  const { DateTimePicker } = useDeviceViews();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const text = value ? formatDateTime(value) : t("reports.form.chooseTime");
  const validBorderColor = isPicking ? colors.primary : colors.borderStrong;
  const borderColor = error ? accents.red.edge : validBorderColor;
  const changeTime = (date) => onChange(startOfMinute(date).toISOString());

  function togglePicker() {
    Keyboard.dismiss();
    // The picker reports only changes, so the time that it opens on must already be the value.
    if (!value) changeTime(now);
    setIsPicking(!isPicking);
  }

  return (
    <Field
      label={t("reports.fields.eventAt")}
      error={error}
      hint={isPicking && t("reports.form.pickerHint")}
    >
      <Touchable
        aria-label={t("reports.form.eventTimeLabel", { time: text })}
        aria-expanded={isPicking}
        onPress={togglePicker}
        style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}
      >
        <Icon name="time-outline" size={18} />
        <View style={styles.texts}>
          <Text color={value ? "text" : "textTertiary"}>{text}</Text>
          {value && (
            <Text variant="secondary">
              {t("reports.form.localTime", { time: formatLocalTime(value) })}
            </Text>
          )}
        </View>
      </Touchable>
      {isPicking && (
        <DateTimePicker
          value={new Date(value ?? now)}
          isDark={isHighContrast}
          onChange={changeTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
