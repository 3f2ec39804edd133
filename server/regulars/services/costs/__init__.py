"""Costs, shares, payments and balances."""
