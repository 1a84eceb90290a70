"""The rules that decide who can cover a gap, and in what order. No I/O."""

from dataclasses import dataclass
from datetime import date
from typing import Literal, NamedTuple
from uuid import UUID

from flyday.formatting import format_full_date
from flyday.rosters.day_codes import ON_DAY_CODES
from flyday.schemas import ShiftType
from flyday.sites.member_tickets import MemberTickets

RANKING_DAY_COUNT = 14

ExclusionKind = Literal["away", "draft", "role", "ticket", "fatigue", "rest"]


@dataclass(frozen=True)
class CoverRequirement:
    today: date
    gap_date: date
    shift_type: ShiftType
    role: str
    same_role_only: bool
    ticket_names: list[str]
    fatigue_limit_days: int


class DayWindow(NamedTuple):
    """A member's day codes before, on and after the gap's date."""

    before: str
    day_code: str
    after: str


class Candidate(NamedTuple):
    member_id: UUID
    name: str
    phone: str
    role: str
    crew_name: str
    effective_days: DayWindow
    draft_days: DayWindow
    tickets: MemberTickets
    # Approved leave or a sick report spans the date, although the day code stays O.
    is_away: bool


class Exclusion(NamedTuple):
    kind: ExclusionKind
    # Shown to the superintendent.
    reason: str


def count_joined_run_days(days: DayWindow) -> int:
    """Count the consecutive on days that working the gap's date would make."""
    before_count = len(days.before) - len(days.before.rstrip(ON_DAY_CODES))
    after_count = len(days.after) - len(days.after.lstrip(ON_DAY_CODES))
    return before_count + 1 + after_count


def count_recent_on_days(candidate: Candidate) -> int:
    recent_day_codes = candidate.effective_days.before[-RANKING_DAY_COUNT:]
    return recent_day_codes.count("D") + recent_day_codes.count("N")


def find_ticket_exclusion(requirement: CoverRequirement, candidate: Candidate) -> Exclusion | None:
    for name in requirement.ticket_names:
        if name not in candidate.tickets.expiry_dates:
            return Exclusion("ticket", f"No {name} on record")
        if not candidate.tickets.is_valid_on(name, requirement.gap_date):
            expiry_date = candidate.tickets.get_last_valid_date(name)
            verb = "expired" if expiry_date < requirement.today else "expires"
            return Exclusion("ticket", f"{name} {verb} {format_full_date(expiry_date)}")
    return None


def find_fatigue_exclusion(requirement: CoverRequirement, days: DayWindow) -> Exclusion | None:
    run_day_count = count_joined_run_days(days)
    if run_day_count > requirement.fatigue_limit_days:
        return Exclusion("fatigue", f"Would be {run_day_count} days straight")
    if requirement.shift_type == "day" and days.before.endswith("N"):
        return Exclusion("rest", "Works the night before")
    if requirement.shift_type == "night" and days.after.startswith("D"):
        return Exclusion("rest", "Works the next morning")
    return None


def find_exclusion(requirement: CoverRequirement, candidate: Candidate) -> Exclusion | None:
    """Return the first reason why candidate, who is off in the effective roster, cannot cover."""
    if candidate.is_away:
        return Exclusion("away", "On leave or off sick")
    if candidate.draft_days.day_code != "O":
        return Exclusion("draft", "Not off that day in the draft")
    if requirement.same_role_only and candidate.role != requirement.role:
        return Exclusion("role", f"{candidate.role}, not {requirement.role}")
    return (
        find_ticket_exclusion(requirement, candidate)
        or find_fatigue_exclusion(requirement, candidate.effective_days)
        or find_fatigue_exclusion(requirement, candidate.draft_days)
    )


def rank_cover_candidates(
    requirement: CoverRequirement, candidates: list[Candidate]
) -> list[Candidate]:
    return sorted(
        candidates,
        key=lambda candidate: (
            count_recent_on_days(candidate),
            candidate.role != requirement.role,
            candidate.name.casefold(),
            candidate.phone,
        ),
    )
