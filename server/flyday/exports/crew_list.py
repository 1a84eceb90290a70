"""The crew list and the import template, under headers that an import recognizes."""

import re
from collections import Counter
from datetime import date
from uuid import UUID

from flyday.cell_text import get_match_key, is_blank
from flyday.cooperation import iterate_cooperatively
from flyday.exports.sheet_xml import CellValue
from flyday.sites.access import SiteAccess
from flyday.sites.member_tickets import MemberTickets, get_member_tickets
from flyday.sites.members import list_members
from flyday.sites.schemas import MemberResponse
from flyday.sites.ticket_types import list_ticket_types

CREW_HEADERS = ["Name", "Mobile", "Role", "Crew", "Reports to", "Required tickets"]
TEMPLATE_HEADERS: list[CellValue] = [*CREW_HEADERS, "Swing", "First day", "First Aid expiry"]
TICKET_SEPARATOR_PATTERN = re.compile(r'[;,|"]')


def quote_ticket_name(name: str) -> str:
    if not TICKET_SEPARATOR_PATTERN.search(name) and not is_blank(name):
        return name
    return '"' + name.replace('"', '""') + '"'


def get_parent_references(members: list[MemberResponse]) -> dict[UUID, str]:
    """Refer to each member by name, or by phone where an import could not resolve the name."""
    name_counts = Counter(get_match_key(member.name) for member in members)

    def is_name_resolvable(name: str) -> bool:
        return name_counts[get_match_key(name)] == 1 and not is_blank(name)

    return {
        member.id: member.name if is_name_resolvable(member.name) else member.phone
        for member in members
    }


def get_ticket_cell(tickets: MemberTickets, name: str) -> date | str | None:
    return (tickets.expiry_dates[name] or "Yes") if name in tickets.expiry_dates else None


def build_crew_table(access: SiteAccess) -> list[list[CellValue]]:
    """Return the header row, then a row for each visible member, sorted by crew and name."""
    members = sorted(list_members(access), key=lambda member: member.crew_name.casefold())
    parent_references = get_parent_references(members)
    tickets_by_member_id = get_member_tickets(access.site.id)
    ticket_names = [ticket_type.name for ticket_type in list_ticket_types(access.site.id)]

    rows: list[list[CellValue]] = [[*CREW_HEADERS, *(f"{name} expiry" for name in ticket_names)]]
    rows.extend(
        [
            member.name,
            member.phone,
            member.role,
            member.crew_name,
            parent_references.get(member.parent_id) if member.parent_id else None,
            "; ".join(map(quote_ticket_name, member.required_tickets)) or None,
            *(get_ticket_cell(tickets_by_member_id[member.id], name) for name in ticket_names),
        ]
        for member in iterate_cooperatively(members)
    )
    return rows
