// A search input with a clear button, and a button of the same look that opens a search screen.
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Input } from "@/components/ui/Input";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { radii, spacing, useTheme } from "@/theme";

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      <Icon name="search" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          label={t("common.clear")}
          onPress={() => onChangeText("")}
        />
      ) : null}
    </View>
  );
}

export function SearchButton({ label, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="search" size={18} />
      <Text color="textTertiary">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
});
