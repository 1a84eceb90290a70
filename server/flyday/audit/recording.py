from collections.abc import Iterable
from uuid import UUID

from flyday.audit.models import AuditEvent, AuditKind
from flyday.database import db


def record_audit_event(
    site_id: UUID,
    kind: AuditKind,
    text: str,
    *,
    actor_id: UUID | None = None,
    member_ids: Iterable[UUID] = (),
) -> None:
    """Add an audit line to the current transaction.

    actor_id is None for a scheduled job or a WhatsApp reply. member_ids must hold every member
    whom text names or counts, because a supervisor of all of them can read the line.
    """
    db.session.add(
        AuditEvent(
            site_id=site_id, kind=kind, text=text, actor_id=actor_id, member_ids=list(member_ids)
        )
    )
