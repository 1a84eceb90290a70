"""Loads the members who are off on a gap's date, and applies the eligibility rules to them."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from flyday.backfill.eligibility import (
    RANKING_DAY_COUNT,
    Candidate,
    CoverRequirement,
    DayWindow,
    Exclusion,
    find_exclusion,
    rank_cover_candidates,
)
from flyday.backfill.models import Gap
from flyday.database import db
from flyday.rosters.effective_roster import get_draft_day_codes, get_effective_day_codes
from flyday.rosters.overrides import read_overrides
from flyday.sites.member_filter import match_members
from flyday.sites.member_tickets import MemberTickets, get_expiry_dates
from flyday.sites.models import CrewMember
from flyday.sites.required_tickets import get_required_ticket_names


@dataclass(frozen=True)
class CoverAssessment:
    requirement: CoverRequirement
    # Best first.
    eligible: list[Candidate]
    excluded: list[tuple[Candidate, Exclusion]]


def split_day_codes(day_codes: str) -> DayWindow:
    """Split day_codes, which are centred on the gap's date."""
    gap_index = len(day_codes) // 2
    return DayWindow(day_codes[:gap_index], day_codes[gap_index], day_codes[gap_index + 1 :])


def assess_candidates(gap: Gap, member_ids: Collection[UUID] | None = None) -> CoverAssessment:
    """Assess member_ids, or every active member by default."""
    site = gap.site
    margin = timedelta(days=site.fatigue_limit_days + RANKING_DAY_COUNT)
    start_date, end_date = gap.date - margin, gap.date + margin
    effective_day_codes = get_effective_day_codes(site.id, start_date, end_date, member_ids)
    off_member_ids = {
        member_id
        for member_id, day_codes in effective_day_codes.items()
        if day_codes[margin.days] == "O"
    }
    members = db.session.execute(
        select(
            CrewMember.id, CrewMember.name, CrewMember.phone, CrewMember.role, CrewMember.crew_name
        )
        .filter_by(site_id=site.id, archived_at=None)
        .where(match_members(CrewMember.id, off_member_ids))
        .order_by(func.lower(CrewMember.name))
    ).all()
    draft_day_codes = get_draft_day_codes(site.id, start_date, end_date, off_member_ids)
    ticket_names = get_required_ticket_names(site.id, [gap.member_id]).get(gap.member_id, [])
    expiry_dates = get_expiry_dates(site.id, off_member_ids)
    # Cover would make the day an on day, so an override on an off day is leave or sickness.
    away_member_ids = read_overrides(site.id, gap.date, gap.date).keys()
    requirement = CoverRequirement(
        today=site.get_today(),
        gap_date=gap.date,
        shift_type=gap.shift_type,
        role=gap.member.role,
        same_role_only=site.same_role_only,
        ticket_names=ticket_names,
        fatigue_limit_days=site.fatigue_limit_days,
    )

    eligible, excluded = [], []
    for member_id, name, phone, role, crew_name in members:
        candidate = Candidate(
            member_id=member_id,
            name=name,
            phone=phone,
            role=role,
            crew_name=crew_name,
            effective_days=split_day_codes(effective_day_codes[member_id]),
            draft_days=split_day_codes(draft_day_codes[member_id]),
            tickets=MemberTickets(ticket_names, expiry_dates.get(member_id, {})),
            is_away=member_id in away_member_ids,
        )
        if exclusion := find_exclusion(requirement, candidate):
            excluded.append((candidate, exclusion))
        else:
            eligible.append(candidate)
    return CoverAssessment(requirement, rank_cover_candidates(requirement, eligible), excluded)


def find_ineligibility_reason(gap: Gap, member_id: UUID) -> str | None:
    assessment = assess_candidates(gap, [member_id])
    if assessment.excluded:
        _, exclusion = assessment.excluded[0]
        return exclusion.reason
    return None if assessment.eligible else "Not off that day"
