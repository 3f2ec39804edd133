"""Groups, memberships and invitations."""
