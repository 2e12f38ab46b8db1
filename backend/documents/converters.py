from django.urls.converters import StringConverter


class Sha256Converter(StringConverter):
    """Matches a hexadecimal SHA-256, which is safe to use as part of a storage key."""

    regex = "[0-9a-f]{64}"
