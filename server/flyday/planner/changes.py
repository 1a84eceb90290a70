"""The change feed. A cursor is a per-user revision within an epoch."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from flyday.database import db
from flyday.planner.models import PlannerRecord, SyncEpoch
from flyday.planner.record_kinds import KIND_DEFINITIONS
from flyday.planner.record_schemas import RecordKind
from flyday.planner.schemas import SyncCursor, SyncRecord

CHANGE_PAGE_SIZE = 1000
INITIAL_EPOCH = UUID(int=0)
# The arguments of build_sync_record.
SYNC_RECORD_COLUMNS = (
    PlannerRecord.kind,
    PlannerRecord.key,
    PlannerRecord.data,
    PlannerRecord.updated_at,
)


@dataclass(frozen=True)
class ChangePage:
    changes: list[SyncRecord]
    cursor: SyncCursor
    has_more: bool


def build_sync_record(
    kind: RecordKind, key: str, stored_data: object, updated_at: datetime
) -> SyncRecord:
    schema = KIND_DEFINITIONS[kind].schema
    data = None if stored_data is None else schema.model_validate(stored_data)
    return SyncRecord(kind=kind, key=key, data=data, updated_at=updated_at)


def get_epoch() -> UUID:
    return db.session.scalar(select(SyncEpoch.id)) or INITIAL_EPOCH


def rotate_epoch() -> None:
    """Invalidate every cursor, which makes each device push and pull all of its records."""
    db.session.execute(delete(SyncEpoch))
    db.session.add(SyncEpoch())


def read_change_page(user_id: UUID, cursor: SyncCursor | None) -> ChangePage:
    epoch = get_epoch()
    start_revision = cursor.revision if cursor and cursor.epoch == epoch else 0
    rows = db.session.execute(
        select(PlannerRecord.revision, *SYNC_RECORD_COLUMNS)
        .where(PlannerRecord.user_id == user_id, PlannerRecord.revision > start_revision)
        .order_by(PlannerRecord.revision)
        .limit(CHANGE_PAGE_SIZE)
    ).all()
    return ChangePage(
        changes=[build_sync_record(*row[1:]) for row in rows],
        cursor=SyncCursor(epoch=epoch, revision=rows[-1].revision if rows else start_revision),
        has_more=len(rows) == CHANGE_PAGE_SIZE,
    )
