// How each hazard level looks. A level is always shown with its word and its icon.
export const HAZARD_LEVELS = {
  caution: { accent: "amber", icon: "warning-outline", isSolid: false },
  warning: { accent: "red", icon: "warning", isSolid: false },
  critical: { accent: "red", icon: "alert-circle", isSolid: true },
};
