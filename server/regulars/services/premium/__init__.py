"""Entitlements and the calendar feed."""
