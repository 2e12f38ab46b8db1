"""Sample data for development and end-to-end tests, one module a feature."""
