"""Reading a list of people from pasted text or a spreadsheet's file."""
