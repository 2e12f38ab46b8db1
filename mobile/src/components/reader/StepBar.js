// Steps through locations in the pages. `labels` names its buttons: { close, previous, next }.
import { StyleSheet, View } from "react-native";

import { ReaderBar } from "@/components/reader/ReaderBar";
import { IconButton, Text } from "@/components/ui";

export function StepBar({ title, subtitle, labels, isDisabled = false, onStep, onClose }) {
  return (
    <ReaderBar style={styles.bar}>
      <IconButton icon="close" label={labels.close} onPress={onClose} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="secondary" aria-live="polite" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        label={labels.previous}
        disabled={isDisabled}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={labels.next}
        disabled={isDisabled}
        onPress={() => onStep(1)}
      />
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "center" },
  texts: { flex: 1, maxWidth: 360 },
});
