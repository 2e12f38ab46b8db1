// The brand above the sign-in form, or beside it on a tablet in landscape. Each layout keeps the
// form at one position in the tree, so a rotation loses no typed text.
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandBackdrop, BrandTitle } from "@/components/account/Brand";
import { useIsTablet } from "@/hooks/useIsTablet";
import { spacing, useTheme } from "@/theme";

const FORM_WIDTH = 420;
const FORM_OVERLAP = 52;
// Leaves the Sign in button visible below the focused field.
const KEYBOARD_CLEARANCE = 110;
// In a shorter window, the full brand would push the Sign in button out of view.
const FULL_BRAND_MIN_HEIGHT = 700;

/** Returns the styles of the scrolling content, the brand's panel and the form's area. */
function getLayout({ isTablet, isLandscape, isCompact, insets }) {
  if (isTablet && isLandscape) {
    return {
      content: styles.sideBySide,
      panel: [styles.sidePanel, { paddingLeft: spacing.xl + insets.left }],
      formArea: styles.besidePanel,
    };
  }
  if (isTablet) {
    return {
      content: styles.centered,
      panel: [styles.centeredPanel, { paddingTop: spacing.xl + insets.top }],
    };
  }
  return {
    panel: [
      isCompact ? styles.compactPanel : styles.topPanel,
      { paddingTop: (isCompact ? spacing.xl : 64) + insets.top },
    ],
    formArea: [styles.belowPanel, { marginLeft: insets.left }],
  };
}

export function SignInLayout({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = !isTablet && height < FULL_BRAND_MIN_HEIGHT * fontScale;
  const layout = getLayout({ isTablet, isLandscape: width > height, isCompact, insets });
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, layout.content]}
    >
      <StatusBar style="light" />
      {isTablet && <BrandBackdrop ringScale={2.4} />}
      <View style={layout.panel}>
        {!isTablet && <BrandBackdrop />}
        <BrandTitle isCompact={isCompact} />
      </View>
      <View
        style={[
          styles.formArea,
          layout.formArea,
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
  centered: { justifyContent: "center" },
  centeredPanel: { width: FORM_WIDTH, alignSelf: "center", paddingBottom: 40 },
  topPanel: { minHeight: 300, paddingHorizontal: 28, paddingBottom: FORM_OVERLAP + 40 },
  compactPanel: { paddingHorizontal: spacing.lg, paddingBottom: FORM_OVERLAP + spacing.xl },
  sidePanel: { width: "44%", alignItems: "center", justifyContent: "center" },
  formArea: { alignItems: "center", paddingLeft: spacing.lg },
  belowPanel: { marginTop: -FORM_OVERLAP },
  besidePanel: { flex: 1, justifyContent: "center", paddingTop: spacing.xl },
  form: { width: "100%", maxWidth: FORM_WIDTH, gap: spacing.lg },
});
