import { dayTheme, highContrastTheme } from "@/theme/colors";

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, accents }) {
  const neutralPairs = ["text", "textSecondary", "textTertiary", "primary"].flatMap((foreground) =>
    ["background", "surface", "surfaceMuted"].map((background) => [
      `${foreground} on ${background}`,
      colors[foreground],
      colors[background],
    ]),
  );
  const accentPairs = Object.entries(accents).flatMap(([name, accent]) => [
    [`${name} text on its tint`, accent.text, accent.tint],
    [`${name} text on surface`, accent.text, colors.surface],
    [`textSecondary on ${name} tint`, colors.textSecondary, accent.tint],
    [`primary on ${name} tint`, colors.primary, accent.tint],
    [`onSolid on ${name} solid`, colors.onSolid, accent.solid],
  ]);
  return [
    ...neutralPairs,
    ...accentPairs,
    ["onPrimary on primary", colors.onPrimary, colors.primary],
    ["textSecondary on disabled", colors.textSecondary, colors.disabled],
    ["blue text on textMatch", accents.blue.text, colors.textMatch],
    ...colors.brandGradient.map((stop) => [`onSolid on ${stop}`, colors.onSolid, stop]),
  ];
}

test.each([
  ["day", 4.5, dayTheme],
  ["high-contrast", 7, highContrastTheme],
])("every text pair of the %s theme reaches a ratio of %d", (_name, minimumRatio, theme) => {
  const failingPairNames = listTextPairs(theme)
    .filter(([, text, background]) => calculateContrastRatio(text, background) < minimumRatio)
    .map(([name]) => name);

  expect(failingPairNames).toEqual([]);
});

test("both themes define the same colour roles", () => {
  expect(Object.keys(highContrastTheme.colors)).toEqual(Object.keys(dayTheme.colors));
});
