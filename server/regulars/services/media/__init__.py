"""The image pipeline and the storage of its files."""
