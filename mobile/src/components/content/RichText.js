// Renders HTML that the server has sanitized. It loads nothing remote and ignores inline styles.
import RenderHtml, { defaultListStyleSpecs } from "@native-html/render";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { openLink } from "@/components/notices/openLink";
import { fonts, spacing, typography, useTheme } from "@/theme";

const IGNORED_TAGS = ["img", "picture", "svg", "video", "audio", "iframe", "object", "embed"];
const FONT_FAMILIES = Object.values(fonts);

const RENDERER_PROPS = { a: { onPress: (_event, href) => openLink(href) } };

// The library draws a bullet as a view, which the system text size does not scale.
function createScaledBulletSpec({ Component: Bullet, ...spec }) {
  function ScaledBullet({ fontSize, lineHeight, ...props }) {
    const { fontScale } = useWindowDimensions();
    return (
      <Bullet {...props} fontSize={fontSize * fontScale} lineHeight={lineHeight * fontScale} />
    );
  }
  return { ...spec, Component: ScaledBullet };
}

const BULLET_SPECS = {
  disc: createScaledBulletSpec(defaultListStyleSpecs.disc),
  circle: createScaledBulletSpec(defaultListStyleSpecs.circle),
  square: createScaledBulletSpec(defaultListStyleSpecs.square),
};

function createTagStyles({ linkColor, borderColor, fontScale }) {
  const bold = { fontFamily: fonts.bold, fontWeight: "normal" };
  const block = { marginTop: 0, marginBottom: spacing.sm };
  const heading = { ...bold, marginTop: spacing.sm, marginBottom: spacing.xs };
  // The padding is the width of the marker's box, which clips a number that is wider.
  const list = { ...block, paddingLeft: spacing.xl * fontScale };
  return {
    p: block,
    div: block,
    pre: block,
    ul: list,
    ol: list,
    li: { paddingLeft: spacing.xs, marginBottom: spacing.xs },
    strong: bold,
    em: { fontFamily: fonts.italic, fontStyle: "normal" },
    h1: { ...heading, fontSize: 20, lineHeight: 26 },
    h2: { ...heading, fontSize: 18, lineHeight: 24 },
    h3: { ...heading, fontSize: 16 },
    h4: { ...heading, fontSize: 16 },
    a: { color: linkColor, textDecorationColor: linkColor },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: borderColor,
    },
  };
}

/** `color` is a colour role. */
export function RichText({ html, color = "text" }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const source = useMemo(() => ({ html }), [html]);
  // The renderer rebuilds its engine whenever a style object changes identity.
  const styleProps = useMemo(
    () => ({
      // The negative margin cancels the last block's own.
      baseStyle: { ...typography.body, color: colors[color], marginBottom: -spacing.sm },
      tagsStyles: createTagStyles({
        linkColor: color === "onSolid" ? colors.onSolid : colors.primary,
        borderColor: colors.borderStrong,
        fontScale,
      }),
    }),
    [colors, color, fontScale],
  );
  return (
    <RenderHtml
      source={source}
      contentWidth={width}
      systemFonts={FONT_FAMILIES}
      ignoredDomTags={IGNORED_TAGS}
      enableCSSInlineProcessing={false}
      customListStyleSpecs={BULLET_SPECS}
      renderersProps={RENDERER_PROPS}
      {...styleProps}
    />
  );
}
