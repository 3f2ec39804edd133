"""The Regulars server."""
