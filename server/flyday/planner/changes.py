"""The change feed. A cursor is a per-user revision within an epoch."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from flyday.database import db
from flyday.planner.models import PlannerRecord, SyncEpoch
from flyday.planner.record_kinds import KIND_DEFINITIONS
from flyday.planner.schemas import SyncCursor, SyncRecord

CHANGE_PAGE_SIZE = 1000
INITIAL_EPOCH = UUID(int=0)


@dataclass(frozen=True)
class ChangePage:
    changes: list[SyncRecord]
    cursor: SyncCursor
    has_more: bool


def build_sync_record(row: PlannerRecord) -> SyncRecord:
    schema = KIND_DEFINITIONS[row.kind].schema
    data = None if row.data is None else schema.model_validate(row.data)
    return SyncRecord(kind=row.kind, key=row.key, data=data, updated_at=row.updated_at)


def get_epoch() -> UUID:
    return db.session.scalar(select(SyncEpoch.id)) or INITIAL_EPOCH


def rotate_epoch() -> None:
    """Invalidate every cursor, which makes each device push and pull all of its records."""
    db.session.execute(delete(SyncEpoch))
    db.session.add(SyncEpoch())


def read_change_page(user_id: UUID, cursor: SyncCursor | None) -> ChangePage:
    epoch = get_epoch()
    start_revision = cursor.revision if cursor and cursor.epoch == epoch else 0
    rows = db.session.scalars(
        select(PlannerRecord)
        .where(PlannerRecord.user_id == user_id, PlannerRecord.revision > start_revision)
        .order_by(PlannerRecord.revision)
        .limit(CHANGE_PAGE_SIZE)
        # apply_mutations writes without updating rows that this session has loaded.
        .execution_options(populate_existing=True)
    ).all()
    return ChangePage(
        changes=[build_sync_record(row) for row in rows],
        cursor=SyncCursor(epoch=epoch, revision=rows[-1].revision if rows else start_revision),
        has_more=len(rows) == CHANGE_PAGE_SIZE,
    )
