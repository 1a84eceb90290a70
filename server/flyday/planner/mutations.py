"""The one write path for planner records: the newest updated_at wins per record."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime, timedelta
from itertools import starmap
from uuid import UUID

from sqlalchemy import func, select

from flyday.auth.models import User
from flyday.bulk_writes import upsert_rows
from flyday.clock import get_current_time
from flyday.database import acquire_transaction_lock, db
from flyday.planner.changes import SYNC_RECORD_COLUMNS, build_sync_record
from flyday.planner.models import CappedMutation, PlannerRecord
from flyday.planner.record_schemas import ProfileData, RecordData, RecordKind
from flyday.planner.schemas import (
    SyncMutation,
    SyncMutationResult,
    SyncRecord,
    normalize_update_time,
)
from flyday.planner.validation import InvalidMutationError, parse_mutation

MAX_CLOCK_LEAD = timedelta(seconds=5)

RecordId = tuple[RecordKind, str]
MutationId = tuple[RecordKind, str, datetime]


def lock_planner(user_id: UUID) -> None:
    """Serialize the user's writes, so that revisions commit in ascending order."""
    acquire_transaction_lock(f"planner:{user_id}")


def load_records(user_id: UUID, record_ids: Collection[RecordId]) -> dict[RecordId, SyncRecord]:
    statement = select(*SYNC_RECORD_COLUMNS).where(
        PlannerRecord.user_id == user_id,
        PlannerRecord.kind.in_({kind for kind, _ in record_ids}),
        PlannerRecord.key.in_({key for _, key in record_ids}),
    )
    records = starmap(build_sync_record, db.session.execute(statement).all())
    return {(record.kind, record.key): record for record in records}


def load_capped_mutation_ids(user_id: UUID, keys: Collection[str]) -> set[MutationId]:
    rows = db.session.scalars(
        select(CappedMutation).filter_by(user_id=user_id).where(CappedMutation.key.in_(keys))
    )
    return {(row.kind, row.key, row.requested_updated_at) for row in rows}


def get_next_update_time(previous_record: SyncRecord | None) -> datetime:
    now = normalize_update_time(get_current_time())
    if previous_record is None:
        return now
    return max(now, previous_record.updated_at + timedelta(milliseconds=1))


def resolve_mutation(
    mutation: SyncMutation, records: dict[RecordId, SyncRecord], capped_ids: set[MutationId]
) -> SyncMutationResult:
    """Decide the outcome of mutation, and update records and capped_ids to match."""
    try:
        record = parse_mutation(mutation)
    except InvalidMutationError as error:
        return SyncMutationResult(status="rejected", message=str(error), record=None)

    record_id = (mutation.kind, mutation.key)
    mutation_id = (*record_id, mutation.updated_at)
    stored_record = records.get(record_id)
    is_stale = stored_record is not None and stored_record.updated_at >= mutation.updated_at
    if is_stale or mutation_id in capped_ids:
        return SyncMutationResult(status="superseded", message=None, record=stored_record)

    if mutation.updated_at > get_current_time() + MAX_CLOCK_LEAD:
        record.updated_at = get_next_update_time(stored_record)
        capped_ids.add(mutation_id)
    records[record_id] = record
    return SyncMutationResult(status="applied", message=None, record=record)


def serialize_data(data: RecordData | None) -> dict[str, object] | None:
    return None if data is None else data.model_dump(mode="json", by_alias=True)


def upsert_records(user_id: UUID, records: Collection[SyncRecord]) -> None:
    latest_revision = db.session.scalar(
        select(func.max(PlannerRecord.revision)).where(PlannerRecord.user_id == user_id)
    )
    rows = [
        {
            "user_id": user_id,
            "kind": record.kind,
            "key": record.key,
            "data": serialize_data(record.data),
            "updated_at": record.updated_at,
            "revision": revision,
        }
        for revision, record in enumerate(records, start=(latest_revision or 0) + 1)
    ]
    upsert_rows(PlannerRecord, rows, updated_columns=["data", "updated_at", "revision"])


def update_display_name(user_id: UUID, changed_records: Collection[SyncRecord]) -> None:
    """Copy a changed profile record to User.display_name, which the other features read."""
    for record in changed_records:
        if isinstance(record.data, ProfileData):
            db.session.get_one(User, user_id).display_name = record.data.display_name


def apply_mutations(user_id: UUID, mutations: Sequence[SyncMutation]) -> list[SyncMutationResult]:
    """Apply mutations in order, in the current transaction, and return a result for each."""
    if not mutations:
        return []
    lock_planner(user_id)
    stored_records = load_records(user_id, [(item.kind, item.key) for item in mutations])
    stored_capped_ids = load_capped_mutation_ids(user_id, [item.key for item in mutations])

    records, capped_ids = dict(stored_records), set(stored_capped_ids)
    results = [resolve_mutation(mutation, records, capped_ids) for mutation in mutations]

    changed_records = [
        record
        for record_id, record in records.items()
        if record is not stored_records.get(record_id)
    ]
    if changed_records:
        upsert_records(user_id, changed_records)
        update_display_name(user_id, changed_records)
    db.session.add_all(
        CappedMutation(user_id=user_id, kind=kind, key=key, requested_updated_at=updated_at)
        for kind, key, updated_at in capped_ids - stored_capped_ids
    )
    return results


def write_records(user_id: UUID, data_by_record_id: Mapping[RecordId, RecordData | None]) -> None:
    """Apply an edit made on the server, which wins over each stored record."""
    lock_planner(user_id)
    stored_records = load_records(user_id, data_by_record_id)
    mutations = [
        SyncMutation(
            kind=kind,
            key=key,
            data=serialize_data(data),
            updated_at=get_next_update_time(stored_records.get((kind, key))),
        )
        for (kind, key), data in data_by_record_id.items()
    ]
    for mutation, result in zip(mutations, apply_mutations(user_id, mutations), strict=True):
        if result.status == "rejected":
            raise ValueError(f"Invalid kind={mutation.kind} key={mutation.key}: {result.message}")


def save_records(user_id: UUID, data_by_key: Mapping[str, RecordData]) -> None:
    write_records(user_id, {(data.record_kind, key): data for key, data in data_by_key.items()})


def delete_record(user_id: UUID, kind: RecordKind, key: str) -> None:
    write_records(user_id, {(kind, key): None})
