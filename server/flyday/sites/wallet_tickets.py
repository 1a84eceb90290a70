"""Tickets that linked members share with a site from their own wallets."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from flyday.database import db
from flyday.planner.models import PlannerRecord
from flyday.planner.mutations import lock_planner, save_records
from flyday.planner.reading import get_records
from flyday.planner.record_schemas import TicketData
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import CrewMember


def get_shared_tickets(site_id: UUID, member_ids: MemberIds = None) -> dict[UUID, list[TicketData]]:
    """Return the tickets by member id. A member who shares none has no entry."""
    statement = (
        select(CrewMember.id, PlannerRecord.data)
        .join(PlannerRecord, PlannerRecord.user_id == CrewMember.user_id)
        .where(
            CrewMember.site_id == site_id,
            match_members(CrewMember.id, member_ids),
            PlannerRecord.kind == "ticket",
            PlannerRecord.data["sharedWithSiteId"].astext == str(site_id),
        )
        .order_by(PlannerRecord.key)
    )
    tickets_by_member_id = defaultdict(list)
    for member_id, data in db.session.execute(statement):
        tickets_by_member_id[member_id].append(TicketData.model_validate(data))
    return dict(tickets_by_member_id)


def end_ticket_shares(user_id: UUID, site_id: UUID) -> None:
    lock_planner(user_id)
    unshared_tickets = {
        key: ticket.model_copy(update={"shared_with_site_id": None})
        for key, ticket in get_records(user_id, TicketData).items()
        if ticket.shared_with_site_id == site_id
    }
    if unshared_tickets:
        save_records(user_id, unshared_tickets)
