// Dates, times and sizes as crews read them. An instant is an ISO string, a Date or epoch
// milliseconds, and is shown in UTC. A date-only value is "YYYY-MM-DD".
import { utc } from "@date-fns/utc";
import { differenceInMinutes, format } from "date-fns";

import { t } from "@/i18n";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAY_COUNT = 7;
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_GIGABYTE = 1_000_000_000;

// ECMAScript parses a date-only string as UTC midnight, so formatting in UTC keeps its day.
export function formatUtc(value, pattern) {
  return format(value, pattern, { in: utc });
}

/** "2 Dec 2026" */
export function formatDate(value) {
  return formatUtc(value, "d MMM yyyy");
}

/** "2 Dec" */
export function formatShortDate(value) {
  return formatUtc(value, "d MMM");
}

/** "18:05Z" */
export function formatTime(instant) {
  return formatUtc(instant, "HH:mm'Z'");
}

/** "10 Jan 2027, 18:05Z" */
export function formatDateTime(instant) {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "19:05", in the device's time zone. */
export function formatLocalTime(instant) {
  return format(instant, "HH:mm");
}

/** "2 hours ago", or the date after a week. */
export function formatTimeAgo(instant, now) {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return t("common.justNow");
  if (minuteCount < MINUTES_PER_HOUR) return t("common.minutesAgo", { count: minuteCount });
  if (minuteCount < MINUTES_PER_DAY) {
    return t("common.hoursAgo", { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  if (dayCount < MAX_RELATIVE_DAY_COUNT) return t("common.daysAgo", { count: dayCount });
  return formatDate(instant);
}

/** "1.4 MB", "184 MB" or "1.2 GB". Rounds up, so that freeing the shown size is enough. */
export function formatByteCount(byteCount) {
  const isGigabytes = byteCount >= BYTES_PER_GIGABYTE;
  const unitByteCount = isGigabytes ? BYTES_PER_GIGABYTE : BYTES_PER_MEGABYTE;
  const tenthCount = Math.ceil((byteCount * 10) / unitByteCount);
  const size = tenthCount < 100 ? tenthCount / 10 : Math.ceil(tenthCount / 10);
  return t(isGigabytes ? "common.gigabytes" : "common.megabytes", { size });
}

/** Keeps a short phrase, such as a date or a report reference, on one line. */
export function preventLineBreaks(text) {
  return text.replaceAll(" ", "\u00A0").replaceAll("-", "\u2011");
}

/** Joins the parts of a subtitle, and omits the empty ones. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ");
}
