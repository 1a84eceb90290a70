from sqlalchemy import select

from flyday.absences.listing import list_absences
from flyday.absences.models import Absence
from flyday.absences.schemas import AbsenceResponse
from flyday.auth.models import User
from flyday.database import db
from flyday.memberships.own_roster import find_own_preset, list_recent_changes, read_own_roster
from flyday.memberships.questions import list_open_questions
from flyday.memberships.schemas import MembershipResponse
from flyday.sites.models import CrewMember, Site
from flyday.sites.required_tickets import get_required_ticket_names


def build_membership(site: Site, member: CrewMember) -> MembershipResponse:
    absences = list_absences(Absence.member_id == member.id, site.get_today())
    return MembershipResponse(
        site_id=site.id,
        site_name=site.name,
        role=member.role,
        crew_name=member.crew_name,
        required_tickets=get_required_ticket_names(site.id, [member.id]).get(member.id, []),
        roster=read_own_roster(member),
        preset=find_own_preset(member),
        roster_changes=list_recent_changes(member),
        questions=list_open_questions(member),
        absences=[AbsenceResponse.model_validate(absence) for absence in absences],
    )


def list_memberships(user: User) -> list[MembershipResponse]:
    rows = db.session.execute(
        select(Site, CrewMember)
        .join(CrewMember, CrewMember.site_id == Site.id)
        .where(CrewMember.user_id == user.id, CrewMember.archived_at.is_(None))
        .order_by(Site.name, Site.id)
    ).all()
    return [build_membership(site, member) for site, member in rows]
