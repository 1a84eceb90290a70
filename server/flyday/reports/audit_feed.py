from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, select, tuple_

from flyday.audit.models import AuditEvent
from flyday.auth.models import User
from flyday.database import db
from flyday.errors import FieldError
from flyday.reports.schemas import (
    AuditEventResponse,
    AuditFeedQuery,
    AuditFeedResponse,
    AuditPersonResponse,
)
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember

PAGE_SIZE = 100


def match_visible_events(access: SiteAccess) -> ColumnElement[bool]:
    """A supervisor sees the events about their crew alone, and their own site-wide actions."""
    is_on_site = AuditEvent.site_id == access.site.id
    if access.visible_member_ids is None:
        return is_on_site
    return and_(
        is_on_site,
        AuditEvent.member_ids.contained_by(list(access.visible_member_ids)),
        (AuditEvent.member_ids != []) | (AuditEvent.actor_id == access.user.id),
    )


def match_person(site_id: UUID, person_id: UUID) -> ColumnElement[bool]:
    """Match the events by or about the member or user person_id."""
    user_id = db.session.scalar(select(CrewMember.user_id).filter_by(site_id=site_id, id=person_id))
    is_actor = AuditEvent.actor_id == (user_id or person_id)
    return is_actor | AuditEvent.member_ids.contains([person_id])


def build_filters(access: SiteAccess, query: AuditFeedQuery) -> list[ColumnElement[bool]]:
    timezone = ZoneInfo(access.site.timezone)
    filters = [match_visible_events(access)]
    if query.kind:
        filters.append(AuditEvent.kind == query.kind)
    if query.person_id:
        filters.append(match_person(access.site.id, query.person_id))
    if query.start_date:
        filters.append(AuditEvent.at >= datetime.combine(query.start_date, time.min, timezone))
    if query.end_date:
        filters.append(AuditEvent.at <= datetime.combine(query.end_date, time.max, timezone))
    if query.cursor:
        cursor_time = db.session.scalar(
            select(AuditEvent.at).filter_by(site_id=access.site.id, id=query.cursor)
        )
        filters.append(tuple_(AuditEvent.at, AuditEvent.id) < (cursor_time, query.cursor))
    return filters


def read_audit_feed(access: SiteAccess, query: AuditFeedQuery) -> AuditFeedResponse:
    """Return the page of events older than query.cursor, newest first."""
    if query.start_date and query.end_date and query.end_date < query.start_date:
        raise FieldError("endDate", "Pick a last day that is on or after the first day.")
    events = db.session.scalars(
        select(AuditEvent)
        .where(*build_filters(access, query))
        .order_by(AuditEvent.at.desc(), AuditEvent.id.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    return AuditFeedResponse(
        events=[
            AuditEventResponse(
                id=event.id,
                at=event.at,
                date=access.site.get_local_date(event.at),
                kind=event.kind,
                text=event.text,
            )
            for event in events[:PAGE_SIZE]
        ],
        next_cursor=events[PAGE_SIZE - 1].id if len(events) > PAGE_SIZE else None,
    )


def list_audit_people(access: SiteAccess) -> list[AuditPersonResponse]:
    """Return the actors who have no crew record, then the members, archived ones included."""
    members = db.session.execute(
        select(
            CrewMember.id,
            CrewMember.name,
            CrewMember.role,
            CrewMember.crew_name,
            CrewMember.archived_at,
        )
        .filter_by(site_id=access.site.id)
        .where(match_members(CrewMember.id, access.visible_member_ids))
        .order_by(CrewMember.name)
    )
    actors = db.session.execute(
        select(User.id, User.display_name)
        .where(
            User.id.in_(select(AuditEvent.actor_id).where(match_visible_events(access))),
            ~exists().where(CrewMember.site_id == access.site.id, CrewMember.user_id == User.id),
        )
        .order_by(User.display_name)
    )
    site = access.site
    people = []
    for user_id, name in actors:
        role = "Owner" if user_id == site.owner_user_id else "No longer on site"
        people.append(AuditPersonResponse(id=user_id, name=name, role=role, crew_name=site.name))
    for member_id, name, role, crew_name, archived_at in members:
        crew_name = "No longer on site" if archived_at else crew_name
        people.append(AuditPersonResponse(id=member_id, name=name, role=role, crew_name=crew_name))
    return people
