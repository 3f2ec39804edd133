"""Registration, sessions, verification, profiles and each user's notification channels."""
