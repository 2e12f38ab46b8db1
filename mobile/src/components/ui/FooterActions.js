// A footer's buttons, side by side with large text too, where a stack would hide the content.
// `actions` is a list of Button props.
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { spacing } from "@/theme";

export function FooterActions({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <Button key={index} maxFontSizeMultiplier={1.4} style={styles.button} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});
