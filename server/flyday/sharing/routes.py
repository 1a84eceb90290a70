from apiflask import APIBlueprint, FileSchema
from flask import Response

from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.dependencies import get_settings
from flyday.rate_limits import PER_ADDRESS_LIMIT, limiter
from flyday.sharing.feed import build_feed
from flyday.sharing.links import (
    create_link,
    find_share_settings,
    get_public_share,
    lock_share_settings,
    revoke_link,
)
from flyday.sharing.models import ShareSettings
from flyday.sharing.schemas import (
    SharedCalendarResponse,
    ShareLinkRequest,
    ShareSettingsResponse,
    ShareVisibilityRequest,
)
from flyday.sharing.shared_calendar import read_shared_calendar

blueprint = APIBlueprint("sharing", __name__)


def build_settings_response(share: ShareSettings | None) -> ShareSettingsResponse:
    if share is None:
        return ShareSettingsResponse(is_public=False, token=None, url=None)
    url = f"{get_settings().web_app_url}/share/{share.token}" if share.token else None
    return ShareSettingsResponse(is_public=share.is_public, token=share.token, url=url)


@blueprint.get("/share")
@blueprint.auth_required(token_auth)
@blueprint.output(ShareSettingsResponse)
def get_share_settings() -> ShareSettingsResponse:
    return build_settings_response(find_share_settings(get_current_user().id))


@blueprint.patch("/share")
@blueprint.auth_required(token_auth)
@blueprint.input(ShareVisibilityRequest, arg_name="body")
@blueprint.output(ShareSettingsResponse)
def set_share_visibility(body: ShareVisibilityRequest) -> ShareSettingsResponse:
    share = lock_share_settings(get_current_user().id)
    share.is_public = body.is_public
    db.session.commit()
    return build_settings_response(share)


@blueprint.post("/share")
@blueprint.auth_required(token_auth)
@blueprint.input(ShareLinkRequest, arg_name="body")
@blueprint.output(ShareSettingsResponse)
def change_share_link(body: ShareLinkRequest) -> ShareSettingsResponse:
    share = lock_share_settings(get_current_user().id)
    if body.action == "create":
        create_link(share)
    else:
        revoke_link(share)
    db.session.commit()
    return build_settings_response(share)


@blueprint.get("/share/<token>")
@limiter.limit(PER_ADDRESS_LIMIT)
@blueprint.output(SharedCalendarResponse)
def get_shared_calendar(token: str) -> SharedCalendarResponse:
    share = get_public_share(token)
    return SharedCalendarResponse.model_validate(read_shared_calendar(share.user_id))


@blueprint.get("/share/<token>/calendar.ics")
@limiter.limit(PER_ADDRESS_LIMIT)
@blueprint.output(FileSchema(), content_type="text/calendar")
def get_shared_feed(token: str) -> Response:
    share = get_public_share(token)
    feed = build_feed(share.id, read_shared_calendar(share.user_id))
    return Response(feed, mimetype="text/calendar")
