"""Draws the bundled chat GIFs: `poetry run python -m artwork`."""
