"""The reading side of the outbox: from an event to the pushes and emails that announce it."""
