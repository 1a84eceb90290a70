from uuid import UUID

from flyday.audit.models import AuditKind
from flyday.audit.recording import record_audit_event
from flyday.realtime import emit_site_event
from flyday.sites.access import SiteAccess


def record_site_change(
    access: SiteAccess, kind: AuditKind, action: str, member_id: UUID | None = None
) -> None:
    """Audit the sentence "<user's name> <action>" and tell the site's clients to refetch."""
    text = f"{access.user.display_name} {action}"
    record_audit_event(access.site.id, kind, text, actor_id=access.user.id, member_id=member_id)
    emit_site_event("crew:update", access.site.id)
