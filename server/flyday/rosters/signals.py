from blinker import Signal

# Sent inside the publishing transaction, once the effective roster has changed:
# receiver(site: Site, *, quarter_start: date, member_ids: set[UUID]).
# member_ids holds the active members whose days differ from before, also under an override.
roster_published = Signal()

# Asks the features above rosters who is rostered on but not coming:
# receiver(site: Site, *, start_date: date, end_date: date) -> set[tuple[member id, date]].
absences_requested = Signal()
