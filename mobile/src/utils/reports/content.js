// The fields that a reporter fills in, and their vocabulary.

export const REPORT_TYPES = ["safety", "hazard", "confidential"];
export const MAX_PHOTO_COUNT = 5;

export const OPTIONS_BY_FIELD = {
  weatherCategory: ["vmc", "imc", "icing", "convective", "wind", "other"],
  flightRole: ["pilot_flying", "pilot_monitoring", "other"],
  crewRole: ["captain", "first_officer", "cabin", "dispatch", "other"],
};

/** In display order. Empty text and an unchosen option are "". */
export const EMPTY_CONTENT = {
  type: "safety",
  eventAt: null,
  location: "",
  narrative: "",
  dutyHoursText: "",
  tripNumber: "",
  weatherCategory: "",
  flightRole: "",
  crewRole: "",
  emergency: false,
};

export const CONTENT_FIELDS = Object.keys(EMPTY_CONTENT);

/** Removes U+0000 and lone surrogates, which are not characters that PostgreSQL can store. */
export function removeUnstorableCodePoints(text) {
  // Not with the u flag: Babel compiles that into a pattern that also takes the preceding character.
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, "$1");
}

/** Returns the content fields of a form or a server report, in the form that is stored. */
export function extractContent(source) {
  const entries = CONTENT_FIELDS.map((field) => {
    const value = source[field];
    return [field, typeof value === "string" ? removeUnstorableCodePoints(value) : value];
  });
  const eventAt = source.eventAt && new Date(source.eventAt).toISOString();
  return { ...Object.fromEntries(entries), eventAt };
}

export function listChangedFields(content, otherContent) {
  return CONTENT_FIELDS.filter((field) => content[field] !== otherContent[field]);
}
