"""Reads of live planner records. schema selects the kind: get_records(user_id, TicketData)."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from flyday.database import db
from flyday.planner.models import PlannerRecord
from flyday.planner.record_schemas import (
    DEFAULT_PREFERENCES,
    SINGLETON_KEY,
    PreferencesData,
    RecordData,
)

Data = TypeVar("Data", bound=RecordData)


def get_records_by_user(
    user_ids: Collection[UUID], schema: type[Data]
) -> dict[UUID, dict[str, Data]]:
    """Return {key: data} in key order for each of user_ids, in one query."""
    statement = (
        select(PlannerRecord.user_id, PlannerRecord.key, PlannerRecord.data)
        .where(PlannerRecord.user_id.in_(user_ids), PlannerRecord.kind == schema.record_kind)
        .where(PlannerRecord.data.is_not(None))
        .order_by(PlannerRecord.key)
    )
    records_by_user: dict[UUID, dict[str, Data]] = {user_id: {} for user_id in user_ids}
    for user_id, key, data in db.session.execute(statement):
        records_by_user[user_id][key] = schema.model_validate(data)
    return records_by_user


def get_records(user_id: UUID, schema: type[Data]) -> dict[str, Data]:
    return get_records_by_user([user_id], schema)[user_id]


def find_record(user_id: UUID, schema: type[Data], key: str) -> Data | None:
    data = db.session.scalar(
        select(PlannerRecord.data).filter_by(user_id=user_id, kind=schema.record_kind, key=key)
    )
    return None if data is None else schema.model_validate(data)


def get_preferences(user_id: UUID) -> PreferencesData:
    return find_record(user_id, PreferencesData, SINGLETON_KEY) or DEFAULT_PREFERENCES
