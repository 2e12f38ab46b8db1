// The brand above the sign-in form on a phone, and beside it on a tablet. Both keep the form
// at one position in the tree, so a rotation loses no typed text.
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandBackdrop, BrandTitle } from "@/components/account/Brand";
import { useIsTablet } from "@/hooks/useIsTablet";
import { spacing, useTheme } from "@/theme";

const FORM_OVERLAP = 52;
// Leaves the Sign in button visible below the focused field.
const KEYBOARD_CLEARANCE = 110;
// In a shorter window, the full brand would push the Sign in button out of view.
const FULL_BRAND_MIN_HEIGHT = 700;

export function SignInLayout({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = !isTablet && height < FULL_BRAND_MIN_HEIGHT * fontScale;
  const panelStyle = isTablet
    ? [styles.sidePanel, { paddingLeft: spacing.xl + insets.left }]
    : [
        isCompact ? styles.compactPanel : styles.topPanel,
        { paddingTop: (isCompact ? spacing.xl : 64) + insets.top },
      ];
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, isTablet && styles.sideBySide]}
    >
      <StatusBar style="light" />
      {isTablet && <BrandBackdrop ringScale={2.4} />}
      <View style={panelStyle}>
        {!isTablet && <BrandBackdrop />}
        <BrandTitle isCompact={isCompact} />
      </View>
      <View
        style={[
          styles.formArea,
          isTablet ? styles.besidePanel : [styles.belowPanel, { marginLeft: insets.left }],
          { paddingBottom: spacing.lg + insets.bottom, paddingRight: spacing.lg + insets.right },
        ]}
      >
        <View style={styles.form}>{children}</View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: "row" },
  topPanel: { minHeight: 300, paddingHorizontal: 28, paddingBottom: FORM_OVERLAP + 40 },
  compactPanel: { paddingHorizontal: spacing.lg, paddingBottom: FORM_OVERLAP + spacing.xl },
  sidePanel: { width: "44%", alignItems: "center", justifyContent: "center" },
  formArea: { alignItems: "center", paddingLeft: spacing.lg },
  belowPanel: { marginTop: -FORM_OVERLAP },
  besidePanel: { flex: 1, justifyContent: "center", paddingTop: spacing.xl },
  form: { width: "100%", maxWidth: 420, gap: spacing.lg },
});
