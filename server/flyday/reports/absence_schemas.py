from datetime import date

from pydantic import Field

from flyday.schemas import ApiModel


class AbsenceReportQuery(ApiModel):
    month_count: int = Field(ge=1, le=12, description="Calendar months, ending with this one.")


class AbsenceCountsResponse(ApiModel):
    key: str = Field(description="A crew name, a month's first date, a day number or 'total'.")
    shift_count: int
    no_count: int
    no_show_count: int
    no_reply_count: int
    sick_count: int


class GapCountsResponse(ApiModel):
    key: str = Field(description="A month's first date or 'total'.")
    gap_count: int
    filled_count: int
    median_fill_minutes: int | None


class AbsenceReportResponse(ApiModel):
    start_date: date
    end_date: date
    total: AbsenceCountsResponse
    by_crew: list[AbsenceCountsResponse]
    by_month: list[AbsenceCountsResponse]
    by_swing_day: list[AbsenceCountsResponse]
    gap_total: GapCountsResponse
    gaps_by_month: list[GapCountsResponse]
