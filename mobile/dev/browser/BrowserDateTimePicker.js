// The date and time picker of the browser preview, in UTC.

export function BrowserDateTimePicker({ value, isDark, onChange }) {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time in UTC"
      defaultValue={value.toISOString().slice(0, 16)}
      onChange={({ target }) => target.value && onChange(new Date(`${target.value}Z`))}
      style={{ padding: 12, fontSize: 16, colorScheme: isDark ? "dark" : "light" }}
    />
  );
}
