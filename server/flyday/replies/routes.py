"""Replies arrive through the message channel's handlers, so this blueprint has no routes."""

from apiflask import APIBlueprint
from flask.blueprints import BlueprintSetupState

from flyday.messaging.delivery import handle_delivery_failure
from flyday.replies.dispatch import handle_reply

blueprint = APIBlueprint("replies", __name__, enable_openapi=False)


@blueprint.record_once
def register_channel_handlers(state: BlueprintSetupState) -> None:
    channel = state.app.config["DEPENDENCIES"].message_channel
    if channel:
        channel.register_reply_handler(handle_reply)
        channel.register_failure_handler(handle_delivery_failure)
