from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, true
from sqlalchemy.orm import InstrumentedAttribute

# None means every member.
MemberIds = Collection[UUID] | None


def match_members(
    column: InstrumentedAttribute[UUID | None], member_ids: MemberIds
) -> ColumnElement[bool]:
    """Build a filter with one array parameter, where in_ would bind one parameter per id."""
    return true() if member_ids is None else column == any_(literal(list(member_ids), ARRAY(Uuid)))
