import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, SkipValidation

from flyday.planner.record_schemas import AnyRecordData, DayEntryData, RecordKind, TicketData
from flyday.schemas import MAX_DATE, MIN_DATE, ApiModel, CalendarDate

MAX_MUTATION_COUNT = 500
MAX_SAFE_INTEGER = 2**53 - 1
MIN_UPDATE_TIME = datetime.datetime(1970, 1, 1, tzinfo=datetime.UTC)
MAX_UPDATE_TIME = datetime.datetime(9000, 1, 1, tzinfo=datetime.UTC)


def normalize_update_time(time: datetime.datetime) -> datetime.datetime:
    """Return time in UTC and in whole milliseconds, the precision at which the app compares."""
    return time.astimezone(datetime.UTC).replace(microsecond=time.microsecond // 1000 * 1000)


UpdateTime = Annotated[
    AwareDatetime,
    Field(ge=MIN_UPDATE_TIME, le=MAX_UPDATE_TIME),
    AfterValidator(normalize_update_time),
]


class SyncMutation(ApiModel):
    """key and data are validated per mutation, so that an invalid one does not fail its batch."""

    kind: RecordKind
    key: str = Field(max_length=200)
    data: dict[str, Any] | None
    updated_at: UpdateTime


class SyncCursor(ApiModel):
    epoch: UUID
    revision: int = Field(ge=0, le=MAX_SAFE_INTEGER)


class SyncRequest(ApiModel):
    mutations: list[SyncMutation] = Field(max_length=MAX_MUTATION_COUNT)
    cursor: SyncCursor | None


class SyncRecord(ApiModel):
    kind: RecordKind
    key: str
    # Callers validate data with the schema of kind. Trying each union member again is slow.
    data: SkipValidation[AnyRecordData | None]
    updated_at: datetime.datetime


class SyncMutationResult(ApiModel):
    status: Literal["applied", "superseded", "rejected"]
    # Why the mutation was rejected, for the user.
    message: str | None
    # The server's record after the mutation; None when it was rejected.
    record: SyncRecord | None


class SyncResponse(ApiModel):
    results: list[SyncMutationResult]
    changes: list[SyncRecord]
    cursor: SyncCursor
    has_more: bool
    server_time: datetime.datetime


class DayEntryQuery(ApiModel):
    start_date: CalendarDate = MIN_DATE
    end_date: CalendarDate = MAX_DATE


class DayEntryResponse(DayEntryData):
    date: datetime.date


class DayEntryListResponse(ApiModel):
    entries: list[DayEntryResponse]


class WalletTicketResponse(TicketData):
    id: UUID


class WalletTicketListResponse(ApiModel):
    tickets: list[WalletTicketResponse]
