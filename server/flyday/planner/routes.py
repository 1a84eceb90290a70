import click
from apiflask import APIBlueprint

from flyday.auth.sessions import get_current_user, token_auth
from flyday.clock import get_current_time
from flyday.database import db
from flyday.planner import record_routes
from flyday.planner.changes import get_epoch, read_change_page, rotate_epoch
from flyday.planner.mutations import apply_mutations
from flyday.planner.schemas import SyncRequest, SyncResponse

blueprint = APIBlueprint("planner", __name__, cli_group=None)
blueprint.register_blueprint(record_routes.blueprint)


@blueprint.post("/sync")
@blueprint.auth_required(token_auth)
@blueprint.input(SyncRequest, arg_name="body")
@blueprint.output(SyncResponse)
def sync_records(body: SyncRequest) -> SyncResponse:
    user_id = get_current_user().id
    results = apply_mutations(user_id, body.mutations)
    page = read_change_page(user_id, body.cursor)
    db.session.commit()
    return SyncResponse(
        results=results,
        changes=page.changes,
        cursor=page.cursor,
        has_more=page.has_more,
        server_time=get_current_time(),
    )


@blueprint.cli.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Make every device resend its planner records. Run it after restoring a backup."""
    rotate_epoch()
    db.session.commit()
    click.echo(f"Sync epoch is now {get_epoch()}")
