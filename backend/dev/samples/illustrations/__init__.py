"""Draws the files in dev/samples/media. Run `python -m dev.samples.illustrations`."""
