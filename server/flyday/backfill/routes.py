from uuid import UUID

from apiflask import APIBlueprint

from flyday.auth.sessions import token_auth
from flyday.backfill.cover import assign_cover, cancel_cover
from flyday.backfill.gaps import dismiss_gap, get_site_gap
from flyday.backfill.listing import build_backfill_response, list_unresolved_gaps
from flyday.backfill.models import Gap
from flyday.backfill.offers import start_offers, withdraw_offers
from flyday.backfill.schemas import (
    AssignCoverRequest,
    BackfillResponse,
    GapListResponse,
    SendOffersRequest,
)
from flyday.database import db
from flyday.sites.access import SiteAccess, require_superintendent, require_supervisor
from flyday.sites.locking import lock_site
from flyday.sites.members import get_active_member

blueprint = APIBlueprint("backfill", __name__, url_prefix="/sites/<uuid:site_id>/backfill")


def lock_gap(site_id: UUID, gap_id: UUID) -> tuple[SiteAccess, Gap]:
    lock_site(site_id)
    access = require_superintendent(site_id)
    return access, get_site_gap(site_id, gap_id)


@blueprint.get("/gaps")
@blueprint.auth_required(token_auth)
@blueprint.output(GapListResponse)
def list_gaps(site_id: UUID) -> GapListResponse:
    return GapListResponse(gaps=list_unresolved_gaps(require_supervisor(site_id)))


@blueprint.get("/gaps/<uuid:gap_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(BackfillResponse)
def get_backfill(site_id: UUID, gap_id: UUID) -> BackfillResponse:
    require_superintendent(site_id)
    return build_backfill_response(get_site_gap(site_id, gap_id))


@blueprint.post("/offers")
@blueprint.auth_required(token_auth)
@blueprint.input(SendOffersRequest, arg_name="body")
@blueprint.output(BackfillResponse)
def send_offers(site_id: UUID, body: SendOffersRequest) -> BackfillResponse:
    access, gap = lock_gap(site_id, body.gap_id)
    start_offers(gap, body.skipped_member_ids, access.user)
    db.session.commit()
    return build_backfill_response(gap)


@blueprint.delete("/gaps/<uuid:gap_id>/offers")
@blueprint.auth_required(token_auth)
@blueprint.output(BackfillResponse)
def delete_offers(site_id: UUID, gap_id: UUID) -> BackfillResponse:
    access, gap = lock_gap(site_id, gap_id)
    withdraw_offers(gap, access.user)
    db.session.commit()
    return build_backfill_response(gap)


@blueprint.put("/gaps/<uuid:gap_id>/cover")
@blueprint.auth_required(token_auth)
@blueprint.input(AssignCoverRequest, arg_name="body")
@blueprint.output(BackfillResponse)
def set_cover(site_id: UUID, gap_id: UUID, body: AssignCoverRequest) -> BackfillResponse:
    access, gap = lock_gap(site_id, gap_id)
    assign_cover(gap, get_active_member(site_id, body.member_id), access.user)
    db.session.commit()
    return build_backfill_response(gap)


@blueprint.delete("/gaps/<uuid:gap_id>/cover")
@blueprint.auth_required(token_auth)
@blueprint.output(BackfillResponse)
def delete_cover(site_id: UUID, gap_id: UUID) -> BackfillResponse:
    access, gap = lock_gap(site_id, gap_id)
    cancel_cover(gap, access.user)
    db.session.commit()
    return build_backfill_response(gap)


@blueprint.post("/gaps/<uuid:gap_id>/dismissal")
@blueprint.auth_required(token_auth)
@blueprint.output(BackfillResponse)
def create_dismissal(site_id: UUID, gap_id: UUID) -> BackfillResponse:
    access, gap = lock_gap(site_id, gap_id)
    dismiss_gap(gap, access.user)
    db.session.commit()
    return build_backfill_response(gap)
