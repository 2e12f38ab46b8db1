// The way back after an internal link.
import { StyleSheet } from "react-native";

import { ReaderBar } from "@/components/reader/ReaderBar";
import { useReader } from "@/components/reader/ReaderContext";
import { Button, IconButton } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";

export function LinkReturnBar({ history }) {
  const { label } = useReader().pages[history.originPage - 1];
  return (
    <ReaderBar style={styles.bar}>
      <Button
        variant="link"
        icon="arrow-undo"
        label={t("reader.links.back", { label })}
        maxFontSizeMultiplier={1.3}
        onPress={history.returnToOrigin}
      />
      <IconButton icon="close" label={t("reader.links.dismiss")} onPress={history.clearHistory} />
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "space-between", paddingLeft: spacing.lg, paddingVertical: 0 },
});
