"""Matches rows with the members that the site already has."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from flyday.cell_text import get_match_key
from flyday.database import db
from flyday.imports.rows import CrewRow
from flyday.sites.models import CrewMember


class SiteMember(NamedTuple):
    member_id: UUID
    name: str
    phone: str
    role: str
    crew_name: str
    parent_id: UUID | None


def load_site_members(site_id: UUID) -> list[SiteMember]:
    statement = select(
        CrewMember.id,
        CrewMember.name,
        CrewMember.phone,
        CrewMember.role,
        CrewMember.crew_name,
        CrewMember.parent_id,
    ).filter_by(site_id=site_id, archived_at=None)
    return list(map(SiteMember._make, db.session.execute(statement)))


def match_phones(rows: list[CrewRow], members: list[SiteMember], updates_existing: bool) -> None:
    """Mark updates and duplicates. A duplicate with the same name is the same person."""
    members_by_phone = {member.phone: member for member in members}
    first_rows_by_phone: dict[str, CrewRow] = {}
    for row in rows:
        if not row.has_valid_phone:
            continue
        first_row = first_rows_by_phone.setdefault(row.phone, row)
        member = members_by_phone.get(row.phone)
        if first_row is not row:
            row.errors.append(f"That mobile number is already in row {first_row.number:,}.")
        elif member and updates_existing:
            row.is_update = True
        elif member:
            row.errors.append(f"That mobile number is already on this site, for {member.name}.")

        phone_holder = member or first_row
        if row.is_update or get_match_key(row.name) == get_match_key(phone_holder.name):
            row.member_id = phone_holder.member_id


def unify_spellings(rows: list[CrewRow], members: list[SiteMember]) -> None:
    """Spell each role and crew as the site or the first row does, since they match exactly."""
    roles = {get_match_key(member.role): member.role for member in members}
    crew_names = {get_match_key(member.crew_name): member.crew_name for member in members}
    for row in rows:
        row.role = roles.setdefault(get_match_key(row.role), row.role)
        row.crew_name = crew_names.setdefault(get_match_key(row.crew_name), row.crew_name)
