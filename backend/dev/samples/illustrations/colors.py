"""The colours of the illustrations, taken from the app's theme."""

WHITE, BACKGROUND, BORDER = "#FFFFFF", "#F1F5F9", "#CBD5E1"
INK, SLATE, STEEL = "#0F172A", "#475569", "#94A3B8"
BLUE, SKY, FROST, ICE = "#2563EB", "#38BDF8", "#93C5FD", "#DBEAFE"
GREEN, AMBER, ORANGE, RED, VIOLET = "#16A34A", "#FBBF24", "#EA580C", "#DC2626", "#7C3AED"
