// A question in the app's theme; the system alert would be white in high contrast.
// `actions` is a list of Button props. `children` are warnings, which come before `message`.
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Overlay } from "@/components/ui/Overlay";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { radii, spacing } from "@/theme";

export function Dialog({ isVisible, onClose, title, message, actions, children }) {
  return (
    <Overlay
      isVisible={isVisible}
      label={t("common.question")}
      onClose={onClose}
      style={styles.overlay}
    >
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        {/* A hardware keyboard can scroll the text. The actions stay in view below it. */}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {children}
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} maxFontSizeMultiplier={1.5} {...action} />
          ))}
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "center", paddingHorizontal: spacing.xl },
  dialog: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "85%",
    padding: 0,
    gap: 0,
    borderRadius: radii.sheet,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.sm, gap: spacing.sm },
  actions: { padding: spacing.xl, paddingTop: spacing.md, gap: spacing.sm },
});
