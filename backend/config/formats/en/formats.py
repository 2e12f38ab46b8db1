"""The console writes dates day first and times in UTC, as crews do."""

DATE_FORMAT = "j M Y"
DATETIME_FORMAT = r"j M Y, H:i\Z"
TIME_FORMAT = r"H:i\Z"
