// A binder drawn in code, with the document's short code on it.
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { fonts, useTheme } from "@/theme";

const ASPECT_RATIO = 3 / 4;
const ACCENT_BY_TYPE = { qrh: "indigo", sop: "teal" };
const MANUAL_ACCENTS = ["slate", "sky", "blue"];

// A manual's colour depends only on its code, so it stays the same as the library changes.
function getCoverAccent({ type, code }) {
  const checksum = [...code].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return ACCENT_BY_TYPE[type] ?? MANUAL_ACCENTS[checksum % MANUAL_ACCENTS.length];
}

export function DocumentCover({ document, width = 48 }) {
  const { colors, accents } = useTheme();
  const backgroundColor = accents[getCoverAccent(document)].solid;
  const fontSize = width * Math.min(0.22, 1 / Math.max(document.code.length, 1));
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width / ASPECT_RATIO, backgroundColor }]}
    >
      <View style={[styles.spine, { backgroundColor: colors.scrim }]} />
      <Text
        color="onSolid"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.code, { fontSize, lineHeight: width * 0.3, marginTop: width * 0.15 }]}
      >
        {document.code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: "row", borderRadius: 5, overflow: "hidden" },
  spine: { width: "10%", opacity: 0.5 },
  code: { flex: 1, fontFamily: fonts.extrabold },
});
