from collections.abc import Iterable
from uuid import UUID

from flyday.audit.models import AuditKind
from flyday.audit.recording import record_audit_event
from flyday.realtime import emit_site_event
from flyday.sites.access import SiteAccess


def record_user_action(
    access: SiteAccess, kind: AuditKind, action: str, member_ids: Iterable[UUID] = ()
) -> None:
    """Audit the sentence "<user's name> <action>"."""
    text = f"{access.user.display_name} {action}"
    record_audit_event(access.site.id, kind, text, actor_id=access.user.id, member_ids=member_ids)


def record_site_change(
    access: SiteAccess, kind: AuditKind, action: str, member_ids: Iterable[UUID] = ()
) -> None:
    """Audit action and tell the site's clients to refetch."""
    record_user_action(access, kind, action, member_ids)
    emit_site_event("crew:update", access.site.id)
