// The order of Home's "Needs your attention" list. A lower rank comes first.
export const ATTENTION_RANKS = { critical: 0, high: 1, normal: 2, low: 3 };
