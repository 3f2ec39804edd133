"""Occurrences, their roster and their location shares."""
