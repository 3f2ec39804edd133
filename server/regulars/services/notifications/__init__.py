"""The outbox's consumer: expansion.py creates deliveries, and delivery.py sends them."""
