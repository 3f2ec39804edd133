"""Messages, photos, GIFs, reactions, read markers and moderation."""
