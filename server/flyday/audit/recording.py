from uuid import UUID

from flyday.audit.models import AuditEvent, AuditKind
from flyday.database import db


def record_audit_event(
    site_id: UUID,
    kind: AuditKind,
    text: str,
    *,
    actor_id: UUID | None = None,
    member_id: UUID | None = None,
) -> None:
    """Add an audit line to the current transaction.

    actor_id is None for a scheduled job or a WhatsApp reply. member_id is set when text is about
    exactly one member, which lets that member's supervisor read it.
    """
    db.session.add(
        AuditEvent(site_id=site_id, kind=kind, text=text, actor_id=actor_id, member_id=member_id)
    )
