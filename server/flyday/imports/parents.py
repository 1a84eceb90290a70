"""Resolves the parent column, in any row order, against the file and the site."""

from collections import defaultdict
from contextlib import suppress
from uuid import UUID

from flyday.cell_text import get_match_key, quote_text
from flyday.cooperation import iterate_cooperatively
from flyday.imports.rows import CrewRow
from flyday.imports.site_members import SiteMember
from flyday.sites.phones import InvalidPhoneError, normalize_phone

ParentIds = dict[UUID, UUID | None]


def add_parent_error(row: CrewRow, reason: str) -> None:
    row.errors.append(f"Reports to {quote_text(row.parent_text or '')}, {reason}")


def assign_parent_ids(rows: list[CrewRow], members: list[SiteMember], country: str) -> None:
    ids_by_name: defaultdict[str, set[UUID]] = defaultdict(set)
    ids_by_phone: dict[str, set[UUID]] = {}
    people: list[SiteMember | CrewRow] = [*members, *rows]
    for person in people:
        ids_by_name[get_match_key(person.name)].add(person.member_id)
        ids_by_phone.setdefault(person.phone, {person.member_id})

    for row in iterate_cooperatively(rows):
        if row.parent_text is None:
            continue
        candidate_ids = ids_by_name.get(get_match_key(row.parent_text))
        if not candidate_ids:
            with suppress(InvalidPhoneError):
                candidate_ids = ids_by_phone.get(normalize_phone(row.parent_text, country))
        if not candidate_ids:
            add_parent_error(row, "who isn't in this file or on this site.")
        elif len(candidate_ids) > 1:
            add_parent_error(row, "but more than one person has that name. Use their mobile.")
        else:
            [row.parent_id] = candidate_ids


def find_cycle_member_ids(parent_ids: ParentIds) -> set[UUID]:
    cycle_ids: set[UUID] = set()
    visited_ids: set[UUID] = set()
    for start_id in parent_ids:
        path: list[UUID] = []
        member_id: UUID | None = start_id
        while member_id is not None and member_id not in visited_ids:
            visited_ids.add(member_id)
            path.append(member_id)
            member_id = parent_ids.get(member_id)
        if member_id in path:
            cycle_ids.update(path[path.index(member_id) :])
    return cycle_ids


def reject_cycles(rows: list[CrewRow], site_parent_ids: ParentIds) -> bool:
    """Add an error to each valid row on a cycle, and return whether there was one."""
    linked_rows = [row for row in rows if row.parent_id and not row.errors]
    cycle_ids = find_cycle_member_ids(
        site_parent_ids | {row.member_id: row.parent_id for row in linked_rows}
    )
    circular_rows = [row for row in linked_rows if row.member_id in cycle_ids]
    for row in circular_rows:
        add_parent_error(row, "which goes in a circle back to this person.")
    return bool(circular_rows)


def reject_skipped_parents(rows: list[CrewRow], site_parent_ids: ParentIds) -> None:
    """Add an error to each valid row whose parent will not be on the site."""
    children_by_id: defaultdict[UUID | None, list[CrewRow]] = defaultdict(list)
    available_ids = {None, *site_parent_ids}
    for row in rows:
        if not row.errors:
            children_by_id[row.parent_id].append(row)
            available_ids.add(row.member_id)

    skipped_ids = list(children_by_id.keys() - available_ids)
    while skipped_ids:
        for row in children_by_id[skipped_ids.pop()]:
            add_parent_error(row, "whose row has an error. Fix that row first.")
            if not row.is_update:
                skipped_ids.append(row.member_id)


def resolve_parents(rows: list[CrewRow], members: list[SiteMember], country: str) -> None:
    assign_parent_ids(rows, members, country)
    site_parent_ids = {member.member_id: member.parent_id for member in members}
    # A rejected update keeps the member's current parent, which can close another cycle.
    # Every pass but the last rejects a row, so len(rows) passes are enough.
    for _ in iterate_cooperatively(range(len(rows))):
        reject_skipped_parents(rows, site_parent_ids)
        if not reject_cycles(rows, site_parent_ids):
            break
