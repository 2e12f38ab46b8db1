// Picks a date and a time in UTC for as long as it is mounted. iOS shows one wheel in the layout.
// Android has no combined picker, so it opens a date dialog and then a time dialog.
import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

const TIME_ZONE = "UTC";

function IosPicker({ value, isDark, onChange }) {
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      // iOS takes the 24-hour clock from the locale.
      locale="en-GB"
      timeZoneName={TIME_ZONE}
      themeVariant={isDark ? "dark" : "light"}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Resolves with `value` with its date or its time replaced, or with null if it is dismissed. */
function openAndroidDialog(mode, value) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: TIME_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// The dialogs have no theme option, and follow the colour scheme that AppTheme sets.
function AndroidPicker({ value, onChange, onClose }) {
  const pickDateAndTime = useEffectEvent(async () => {
    try {
      const date = await openAndroidDialog("date", value);
      const dateTime = date && (await openAndroidDialog("time", date));
      if (dateTime) onChange(dateTime);
    } finally {
      onClose();
    }
  });

  useEffect(() => {
    pickDateAndTime();
  }, []);
  return null;
}

export const DeviceDateTimePicker = Platform.select({ ios: IosPicker, android: AndroidPicker });
