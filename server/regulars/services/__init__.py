"""Use cases. They never commit: the request or task that calls them does."""
