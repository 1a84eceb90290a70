from sqlalchemy import and_, select

from flyday.auth.models import User
from flyday.database import db
from flyday.sites.models import AccessLevel, CrewMember, Site
from flyday.sites.schemas import SiteResponse


def build_site_response(site: Site, user: User, access_level: AccessLevel) -> SiteResponse:
    is_owner = site.owner_user_id == user.id
    return SiteResponse(
        id=site.id,
        name=site.name,
        timezone=site.timezone,
        country=site.country,
        holiday_region=site.holiday_region,
        plan=site.plan,
        fatigue_limit_days=site.fatigue_limit_days,
        attendance_mode=site.attendance_mode,
        auto_send_offers=site.auto_send_offers,
        same_role_only=site.same_role_only,
        today=site.get_today(),
        access_level="superintendent" if is_owner else access_level,
        is_owner=is_owner,
    )


def list_managed_sites(user: User) -> list[SiteResponse]:
    """Return the sites that user owns, supervises or superintends."""
    is_manager = and_(
        CrewMember.site_id == Site.id,
        CrewMember.user_id == user.id,
        CrewMember.archived_at.is_(None),
        CrewMember.access_level != "worker",
    )
    rows = db.session.execute(
        select(Site, CrewMember.access_level)
        .outerjoin(CrewMember, is_manager)
        .where((Site.owner_user_id == user.id) | CrewMember.id.is_not(None))
        .order_by(Site.name)
    )
    return [build_site_response(site, user, access_level) for site, access_level in rows]
