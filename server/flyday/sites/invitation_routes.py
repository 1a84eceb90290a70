from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.rate_limits import PER_ADDRESS_LIMIT, limiter
from flyday.sites.access import require_superintendent
from flyday.sites.invitations import (
    accept_invitation,
    build_invitation_details,
    cancel_invitations,
    get_invited_member,
    invite_member,
    invite_unlinked_members,
)
from flyday.sites.locking import lock_site
from flyday.sites.members import get_active_member, get_manageable_member
from flyday.sites.schemas import InvitationDetailsResponse, InvitationResponse
from flyday.spreadsheets import CSV_MEDIA_TYPE, FILE_SCHEMA, send_csv

blueprint = APIBlueprint("invitations", __name__)


@blueprint.post("/sites/<uuid:site_id>/members/<uuid:member_id>/invitations")
@blueprint.auth_required(token_auth)
@blueprint.output(InvitationResponse, status_code=201)
def post_member_invitation(site_id: UUID, member_id: UUID) -> InvitationResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    invitation = invite_member(access, get_manageable_member(access, member_id))
    db.session.commit()
    return invitation


@blueprint.delete("/sites/<uuid:site_id>/members/<uuid:member_id>/invitations")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_member_invitations(site_id: UUID, member_id: UUID) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    cancel_invitations(access, get_active_member(site_id, member_id))
    db.session.commit()
    return ""


@blueprint.post("/sites/<uuid:site_id>/invitations")
@blueprint.auth_required(token_auth)
@blueprint.output(FILE_SCHEMA, content_type=CSV_MEDIA_TYPE)
def post_site_invitations(site_id: UUID) -> Response:
    lock_site(site_id)
    access = require_superintendent(site_id)
    rows = invite_unlinked_members(access)
    db.session.commit()
    return send_csv(rows, "invitations.csv")


@blueprint.get("/invitations/<token>")
@limiter.limit(PER_ADDRESS_LIMIT)
@blueprint.output(InvitationDetailsResponse)
def get_invitation(token: str) -> InvitationDetailsResponse:
    return build_invitation_details(get_invited_member(token))


@blueprint.post("/invitations/<token>/accept")
@blueprint.auth_required(token_auth)
@blueprint.output(InvitationDetailsResponse)
def post_invitation_acceptance(token: str) -> InvitationDetailsResponse:
    member = accept_invitation(token, get_current_user())
    db.session.commit()
    return build_invitation_details(member)
