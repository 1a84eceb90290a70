from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from flyday.planner.record_schemas import MAX_CYCLE_DAY_COUNT
from flyday.rosters.quarters import MAX_QUARTER_DAY_COUNT, get_quarter_start
from flyday.schemas import (
    ApiModel,
    CalendarDate,
    DayCode,
    DayCodes,
    Name,
    ShiftType,
    create_field_error,
)
from flyday.sites.plans import MAX_MEMBER_COUNT

MAX_EDIT_COUNT = 20_000
MAX_MINIMUM_COUNT = 100
MAX_DIFF_OFFSET = 2 * MAX_MEMBER_COUNT * MAX_QUARTER_DAY_COUNT

OverrideKind = Literal["cover", "leave", "sick"]
WarningKind = Literal["fatigue", "night_to_day", "ticket", "headcount"]
ChangeKind = Literal["changed", "added", "removed"]


def validate_quarter_start(value: date) -> date:
    if value != get_quarter_start(value):
        raise create_field_error("A quarter starts on 1 January, 1 April, 1 July or 1 October.")
    return value


QuarterStart = Annotated[CalendarDate, AfterValidator(validate_quarter_start)]


class RosterEdit(ApiModel):
    member_id: UUID
    start_date: CalendarDate
    day_codes: DayCodes = Field(max_length=MAX_QUARTER_DAY_COUNT)


class RosterEditRequest(ApiModel):
    edits: list[RosterEdit] = Field(min_length=1, max_length=MAX_EDIT_COUNT)
    base_revision: int | None = Field(
        default=None,
        description="The draft revision that the client holds. If no other change has followed "
        "it, the response has only the edited members' rows.",
    )


class RosterPresetRequest(ApiModel):
    member_ids: list[UUID] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)
    cycle_day_codes: DayCodes = Field(max_length=MAX_CYCLE_DAY_COUNT)
    anchor_date: CalendarDate
    start_date: CalendarDate | None = Field(
        default=None,
        description="The date to apply from. By default an empty row fills from the start of the "
        "quarter and any other row from anchorDate.",
    )


class RosterPublishRequest(ApiModel):
    revision: int = Field(ge=0, lt=2**53)


class RosterMinimum(ApiModel):
    role: Name | None = Field(description="Null counts every role.")
    shift_type: ShiftType | None = Field(description="Null counts both shifts.")
    count: int = Field(ge=1, le=MAX_MEMBER_COUNT)


class RosterMinimumsRequest(ApiModel):
    minimums: list[RosterMinimum] = Field(max_length=MAX_MINIMUM_COUNT)

    @field_validator("minimums")
    @classmethod
    def reject_duplicates(cls, minimums: list[RosterMinimum]) -> list[RosterMinimum]:
        keys = {((minimum.role or "").casefold(), minimum.shift_type) for minimum in minimums}
        if len(keys) < len(minimums):
            raise create_field_error("Two minimums have the same role and shift. Remove one.")
        return minimums


class RosterMinimumResponse(RosterMinimum):
    headcounts: list[int] = Field(description="Matching members on shift, per day of the quarter.")


class RosterHeadcountsResponse(ApiModel):
    day: list[int]
    night: list[int]


class RosterOverrideResponse(ApiModel):
    kind: OverrideKind
    start_date: date
    end_date: date


class RosterRowResponse(ApiModel):
    member_id: UUID
    name: str
    role: str
    crew_name: str
    day_codes: str = Field(description="One code per day of the quarter, overrides included.")
    published_day_codes: str | None = Field(
        description="Null when it equals dayCodes or the quarter has no published version."
    )
    overrides: list[RosterOverrideResponse] = Field(description="The cells that edits skip.")


class RosterWarningResponse(ApiModel):
    kind: WarningKind
    member_id: UUID | None = Field(description="Null for a headcount warning.")
    start_date: date = Field(description="Clipped to the quarter, like endDate.")
    end_date: date
    message: str


class RosterDraftResponse(ApiModel):
    number: int
    revision: int
    changed_cell_count: int
    can_discard: bool = Field(description="False while the draft only continues earlier presets.")


class RosterVersionResponse(ApiModel):
    id: UUID
    quarter_start: date
    number: int
    published_at: datetime
    published_by_name: str
    changed_cell_count: int | None = Field(description="Null for a supervisor.")


class RosterResponse(ApiModel):
    quarter_start: date
    draft: RosterDraftResponse | None
    published_version: RosterVersionResponse | None
    published_until_date: date | None = Field(
        description="The end of the site's last published quarter. Null before its first publish."
    )
    rows: list[RosterRowResponse] = Field(description="Sorted by crew, then name.")
    headcounts: RosterHeadcountsResponse
    minimums: list[RosterMinimumResponse] = Field(description="Empty for a supervisor.")
    warnings: list[RosterWarningResponse]


class RosterEditResponse(RosterResponse):
    has_all_rows: bool


class RosterVersionDetailResponse(ApiModel):
    version: RosterVersionResponse
    rows: list[RosterRowResponse]
    headcounts: RosterHeadcountsResponse


class RosterVersionListQuery(ApiModel):
    quarter_start: QuarterStart


class RosterVersionListResponse(ApiModel):
    versions: list[RosterVersionResponse] = Field(description="Published versions, newest first.")
    draft_number: int | None


class RosterDiffPageQuery(ApiModel):
    offset: int = Field(default=0, ge=0, le=MAX_DIFF_OFFSET)


class RosterDiffQuery(RosterDiffPageQuery):
    from_version_id: UUID
    to_version_id: UUID


class RosterChangeResponse(ApiModel):
    kind: ChangeKind
    member_id: UUID
    member_name: str
    start_date: date
    end_date: date
    from_day_code: DayCode
    to_day_code: DayCode


class RosterDiffResponse(ApiModel):
    changed_cell_count: int
    added_cell_count: int
    removed_cell_count: int
    changes: list[RosterChangeResponse] = Field(
        description="One per cell up to 50 cells, and one per run of days beyond that."
    )
    next_offset: int | None
