"""Pydantic models of requests, responses and socket payloads."""
