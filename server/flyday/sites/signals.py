"""Signals for the features above sites. Each is sent inside the transaction, under lock_site."""

from blinker import Signal

# Receivers take (member: CrewMember). member.archived_at is already set.
member_archived = Signal()

# Receivers take (member: CrewMember). Sent while member.user_id is still set, when the member is
# unlinked or archived or the site is deleted.
member_unlinking = Signal()
