from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from flyday.auth.sessions import token_auth
from flyday.database import db
from flyday.sites import ticket_editing
from flyday.sites.access import require_superintendent, require_supervisor
from flyday.sites.locking import lock_site
from flyday.sites.members import get_active_member
from flyday.sites.schemas import (
    CrewTicketMatrixResponse,
    CrewTicketRequest,
    RoleTicketsRequest,
    TicketTypeRequest,
    TicketTypeResponse,
)
from flyday.sites.ticket_matrix import build_ticket_matrix
from flyday.sites.ticket_types import get_ticket_type

blueprint = APIBlueprint("crew_tickets", __name__)


@blueprint.get("/sites/<uuid:site_id>/tickets")
@blueprint.auth_required(token_auth)
@blueprint.output(CrewTicketMatrixResponse)
def get_crew_tickets(site_id: UUID) -> CrewTicketMatrixResponse:
    return build_ticket_matrix(require_supervisor(site_id))


@blueprint.put("/sites/<uuid:site_id>/members/<uuid:member_id>/tickets/<uuid:ticket_type_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(CrewTicketRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def put_crew_ticket(
    site_id: UUID, member_id: UUID, ticket_type_id: UUID, body: CrewTicketRequest
) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    member = get_active_member(site_id, member_id)
    ticket_type = get_ticket_type(site_id, ticket_type_id)
    ticket_editing.set_ticket_requirement(access, member, ticket_type, body.is_required)
    if body.is_held:
        ticket_editing.save_crew_ticket(access, member, ticket_type, body.expiry_date)
    else:
        ticket_editing.remove_crew_ticket(access, member, ticket_type)
    db.session.commit()
    return ""


@blueprint.post("/sites/<uuid:site_id>/role-tickets")
@blueprint.auth_required(token_auth)
@blueprint.input(RoleTicketsRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def post_role_tickets(site_id: UUID, body: RoleTicketsRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    ticket_editing.update_role_requirements(access, body)
    db.session.commit()
    return ""


@blueprint.post("/sites/<uuid:site_id>/ticket-types")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketTypeRequest, arg_name="body")
@blueprint.output(TicketTypeResponse, status_code=201)
def post_ticket_type(site_id: UUID, body: TicketTypeRequest) -> TicketTypeResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    ticket_type = ticket_editing.add_ticket_type(access, body.name)
    db.session.commit()
    return TicketTypeResponse.model_validate(ticket_type)


@blueprint.put("/sites/<uuid:site_id>/ticket-types/<uuid:ticket_type_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketTypeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def put_ticket_type(site_id: UUID, ticket_type_id: UUID, body: TicketTypeRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    ticket_editing.rename_ticket_type(access, get_ticket_type(site_id, ticket_type_id), body.name)
    db.session.commit()
    return ""


@blueprint.delete("/sites/<uuid:site_id>/ticket-types/<uuid:ticket_type_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_ticket_type(site_id: UUID, ticket_type_id: UUID) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    ticket_editing.remove_ticket_type(access, get_ticket_type(site_id, ticket_type_id))
    db.session.commit()
    return ""
