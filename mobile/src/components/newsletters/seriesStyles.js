// How the series of one chart differ: by colour and by dash, and never in red or amber.
export const SERIES_STYLES = [
  { accent: "indigo" },
  { accent: "teal", dashes: [7, 4] },
  { accent: "slate", dashes: [2, 4] },
  { accent: "sky", dashes: [10, 4, 2, 4] },
];
