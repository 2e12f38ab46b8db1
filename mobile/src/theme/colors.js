// Every colour of the app, for the day and the high-contrast theme.

const BORDER_ALPHA_HEX = "4D";

function createAccent(edge, tint, solid, text) {
  return { edge, tint, solid, text, border: `${edge}${BORDER_ALPHA_HEX}` };
}

export const dayTheme = {
  isHighContrast: false,
  colors: {
    background: "#F8FAFC",
    surface: "#FFFFFF",
    surfaceMuted: "#F1F5F9",
    border: "#E2E8F0",
    borderStrong: "#CBD5E1",
    text: "#0F172A",
    textSecondary: "#475569",
    textTertiary: "#5B6B82",
    primary: "#2563EB",
    onPrimary: "#FFFFFF",
    onSolid: "#FFFFFF",
    disabled: "#E2E8F0",
    readerCanvas: "#E8EDF4",
    page: "#FFFFFF",
    pageHighlight: "#FACC1559",
    pageSelection: "#2563EB38",
    textMatch: "#DBEAFE",
    scrim: "#0F172A80",
    shadow: "#0F172A14",
    brandGradient: ["#0B1F4B", "#1E3A9F", "#2563EB"],
    brandLine: "#FFFFFF24",
    brandMark: "#FFFFFF",
  },
  accents: {
    blue: createAccent("#2563EB", "#EFF6FF", "#2563EB", "#1E40AF"),
    sky: createAccent("#0284C7", "#F0F9FF", "#0369A1", "#075985"),
    teal: createAccent("#0D9488", "#F0FDFA", "#0F766E", "#115E59"),
    violet: createAccent("#7C3AED", "#F5F3FF", "#7C3AED", "#5B21B6"),
    indigo: createAccent("#4F46E5", "#EEF2FF", "#4F46E5", "#3730A3"),
    slate: createAccent("#475569", "#F1F5F9", "#475569", "#1E293B"),
    green: createAccent("#16A34A", "#F0FDF4", "#15803D", "#166534"),
    amber: createAccent("#D97706", "#FFFBEB", "#B45309", "#92400E"),
    red: createAccent("#DC2626", "#FEF2F2", "#B91C1C", "#991B1B"),
  },
};

export const highContrastTheme = {
  isHighContrast: true,
  colors: {
    background: "#05080F",
    surface: "#0F1624",
    surfaceMuted: "#172133",
    border: "#263247",
    borderStrong: "#3B4A63",
    text: "#DCE3EE",
    textSecondary: "#AAB6C8",
    textTertiary: "#A1AFC2",
    primary: "#7FB0FF",
    onPrimary: "#05080F",
    onSolid: "#F8FAFC",
    disabled: "#172133",
    readerCanvas: "#000000",
    page: "#0B0E14",
    pageHighlight: "#FACC1538",
    pageSelection: "#7FB0FF45",
    textMatch: "#14294F",
    scrim: "#000000B3",
    shadow: "#00000000",
    brandGradient: ["#05080F", "#0A1430", "#12275A"],
    brandLine: "#7FB0FF1F",
    brandMark: "#0E1B33",
  },
  accents: {
    blue: createAccent("#4C86E8", "#0E1B33", "#1E4BA8", "#A9C8FF"),
    sky: createAccent("#2B97CF", "#0A1E2C", "#0B5479", "#9BD6F5"),
    teal: createAccent("#1FA396", "#08211F", "#0D5A54", "#8FE0D6"),
    violet: createAccent("#9468F0", "#1A1233", "#56299F", "#CDB8FF"),
    indigo: createAccent("#7A73F0", "#14143A", "#3730A3", "#C0BCFF"),
    slate: createAccent("#64748B", "#151D2C", "#334155", "#C5CEDC"),
    green: createAccent("#2FA85C", "#0A2013", "#14602F", "#98E2B1"),
    amber: createAccent("#D99019", "#271B06", "#7C4A08", "#F7CC7A"),
    red: createAccent("#E5484D", "#2B0D0F", "#8F1A1A", "#FFB1B1"),
  },
};
