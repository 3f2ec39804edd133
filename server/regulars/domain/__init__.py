"""Pure product rules, with no database, clock or network."""
