"""The console writes dates day first and times in UTC, as crews do."""

DATE_FORMAT = "j M Y"
DATETIME_FORMAT = r"j M Y, H:i\Z"
TIME_FORMAT = r"H:i\Z"

# Django's default reads 03/04/2027 month first. It is ambiguous, so the console refuses it.
DATE_INPUT_FORMATS = ["%Y-%m-%d", "%d %b %Y", "%d %B %Y"]
