"""Place search and time zones."""
