// The rules for submitting a report or a reply. The server enforces the same rules, and both sides
// are tested from backend/reports/tests/validation_cases.json.
import { countCodePoints } from "@/utils/text/countCodePoints";

const MIN_NARRATIVE_LENGTH = 20;
const MAX_NARRATIVE_LENGTH = 10_000;
const MAX_LOCATION_LENGTH = 200;
const MAX_TRIP_NUMBER_LENGTH = 20;
const MAX_REPLY_LENGTH = 4000;
const MAX_DUTY_HOURS = 24;

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;

function readHours(text) {
  if (DECIMAL_PATTERN.test(text)) {
    return { hours: Number(text.replace(",", ".")), isOnStep: !/[.,]\d0*[1-9]/.test(text) };
  }
  const [, hours, minutes] = CLOCK_PATTERN.exec(text)?.map(Number) ?? [];
  if (hours === undefined) return null;
  return { hours: (hours * 60 + minutes) / 60, isOnStep: minutes % 6 === 0 };
}

/** Accepts "7.5", "7,5" and "7:30". Returns `{ hours, error }`, both null for empty text. */
export function parseDutyHours(text) {
  if (text.trim() === "") return { hours: null, error: null };
  const result = readHours(text.trim());
  if (!result) return { hours: null, error: "duty_hours_format" };
  const { hours, isOnStep } = result;
  if (hours < 0 || hours > MAX_DUTY_HOURS) return { hours: null, error: "duty_hours_range" };
  return isOnStep ? { hours, error: null } : { hours: null, error: "duty_hours_step" };
}

function validateEventTime(eventAt, now) {
  if (!eventAt) return "event_time_required";
  return new Date(eventAt) > now ? "event_time_in_future" : null;
}

function validateLength(text, maxLength, errorCode) {
  return countCodePoints(text) > maxLength ? errorCode : null;
}

function validateNarrative(narrative) {
  if (countCodePoints(narrative.trim()) < MIN_NARRATIVE_LENGTH) return "narrative_too_short";
  return validateLength(narrative, MAX_NARRATIVE_LENGTH, "narrative_too_long");
}

/** Returns the error code of each invalid field, in display order. */
export function validateReport(content, now) {
  const errors = {
    eventAt: validateEventTime(content.eventAt, now),
    location: validateLength(content.location, MAX_LOCATION_LENGTH, "location_too_long"),
    narrative: validateNarrative(content.narrative),
    dutyHoursText: parseDutyHours(content.dutyHoursText).error,
    tripNumber: validateLength(content.tripNumber, MAX_TRIP_NUMBER_LENGTH, "trip_number_too_long"),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, code]) => code));
}

/** Returns an error code, or null. */
export function validateReply(body) {
  if (body.trim() === "") return "reply_required";
  return validateLength(body.trim(), MAX_REPLY_LENGTH, "reply_too_long");
}
