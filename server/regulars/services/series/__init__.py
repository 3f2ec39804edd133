"""Editing a series, generating its occurrences, and their due work."""
