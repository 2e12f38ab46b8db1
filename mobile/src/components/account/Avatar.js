// The user's initials, and the button that opens Settings from them.
import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { MIN_TOUCH_SIZE, useTheme } from "@/theme";
import { getInitials } from "@/utils/names";

export function Avatar({ size = 38 }) {
  const { colors } = useTheme();
  const { user } = useSelector(selectAccount);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.centered, shape, { backgroundColor: colors.surfaceMuted }]}>
      <Text variant="rowTitle" color="textSecondary" allowFontScaling={false}>
        {getInitials(user.name)}
      </Text>
    </View>
  );
}

export function SettingsButton() {
  const router = useRouter();
  return (
    <Touchable
      aria-label={t("settings.title")}
      onPress={() => router.navigate("/settings")}
      style={[styles.centered, styles.button]}
    >
      <Avatar />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
