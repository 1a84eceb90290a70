from blinker import Signal

# Sent in a transaction of its own, after the outcome of each message has been committed:
# receiver(site_id: UUID, *, message_ids: list[UUID]).
delivery_attempted = Signal()
