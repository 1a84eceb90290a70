"""Sent inside the transaction, under lock_site. Receivers take (gap, *, member: CrewMember)."""

from blinker import Signal

cover_assigned = Signal()
cover_cancelled = Signal()
