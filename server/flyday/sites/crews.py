from sqlalchemy import select, update

from flyday.database import db
from flyday.errors import FieldError, NotFoundError
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.models import CrewMember


def rename_crew(access: SiteAccess, crew_name: str, new_name: str) -> None:
    """Refuse another crew's name, since a merge would widen its supervisors' access."""
    active_members = {"site_id": access.site.id, "archived_at": None}
    crew_names = set(db.session.scalars(select(CrewMember.crew_name).filter_by(**active_members)))
    if crew_name not in crew_names:
        raise NotFoundError("That crew is no longer on this site.")
    if new_name == crew_name:
        return
    if new_name.casefold() in map(str.casefold, crew_names - {crew_name}):
        raise FieldError("newName", "Another crew already has that name.")
    member_ids = db.session.scalars(
        update(CrewMember)
        .filter_by(**active_members, crew_name=crew_name)
        .values(crew_name=new_name)
        .returning(CrewMember.id)
    )
    record_site_change(access, "crew", f"renamed {crew_name} to {new_name}", member_ids)
