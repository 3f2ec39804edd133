"""Export and deletion of an account's data, over every feature."""
