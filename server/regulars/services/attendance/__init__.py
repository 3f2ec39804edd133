"""The attendance sheet, analytics and their export."""
