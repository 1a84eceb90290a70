from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, any_, literal, true
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import NullType

# None means every member.
MemberIds = Collection[UUID] | None


def match_members(
    column: InstrumentedAttribute[UUID | None], member_ids: MemberIds
) -> ColumnElement[bool]:
    """Build a filter with one array parameter, where in_ would bind one parameter per id."""
    if member_ids is None:
        return true()
    # PostgreSQL reads this untyped text as uuid[]. psycopg encodes a list several times slower.
    array_text = "{" + ",".join(member_id.hex for member_id in member_ids) + "}"
    return column == any_(literal(array_text, NullType()))
