"""Sample content of the fictional airline Larkspur Air."""
