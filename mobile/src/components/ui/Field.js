// A form control's label above it, and its error or hint below it.
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { fonts } from "@/theme";

export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" accent="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontFamily: fonts.bold },
});
