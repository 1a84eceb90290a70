"""A page that lists the test logins and what the fakes have sent, and replies as the crew."""

from dataclasses import asdict
from typing import cast
from uuid import UUID, uuid4

from apiflask import APIBlueprint
from flask import redirect, render_template, request, url_for
from sqlalchemy import ColumnElement, select
from werkzeug import Response

from dev.databases import delete_all_rows
from dev.fakes import FakeDependencies
from dev.seed import seed_database
from dev.seed.logins import TEST_LOGINS, TEST_PASSWORD
from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_dependencies, get_settings
from flyday.interfaces import Reply
from flyday.messaging.answers import build_button_payload
from flyday.messaging.models import OutboxMessage
from flyday.request_guards import MEGABYTE, RAW_BODY_BYTE_LIMITS
from flyday.sites.models import CrewMember

MAX_MESSAGE_COUNT = 500

blueprint = APIBlueprint(
    "console", __name__, url_prefix="/dev", template_folder="templates", enable_openapi=False
)
# The reply form is not JSON.
RAW_BODY_BYTE_LIMITS["console.deliver_reply"] = MEGABYTE


def get_fakes() -> FakeDependencies:
    return cast(FakeDependencies, get_dependencies())


def list_sent_messages(*conditions: ColumnElement[bool]) -> list[OutboxMessage]:
    """Read the fake channel's sends from the outbox, so that they survive a restart."""
    statement = select(OutboxMessage).where(OutboxMessage.status == "sent", *conditions)
    newest_first = statement.order_by(OutboxMessage.sent_at.desc())
    return list(db.session.scalars(newest_first.limit(MAX_MESSAGE_COUNT)))


def redirect_to_messages() -> Response:
    return redirect(url_for("console.show_console", _anchor="messages"))


@blueprint.get("")
def show_console() -> str:
    return render_template(
        "console.html",
        web_app_url=get_settings().web_app_url,
        logins=TEST_LOGINS,
        password=TEST_PASSWORD,
        emails=get_fakes().email_sender.sent_emails[::-1],
        messages=list_sent_messages(),
        names_by_phone=dict(db.session.execute(select(CrewMember.phone, CrewMember.name)).all()),
        is_channel_down=get_fakes().message_channel.is_down,
        build_button_payload=build_button_payload,
    )


@blueprint.get("/emails")
def list_emails() -> list[dict[str, str]]:
    return [asdict(email) for email in get_fakes().email_sender.sent_emails]


@blueprint.get("/sites/<uuid:site_id>/messages")
def list_site_messages(site_id: UUID) -> list[dict[str, str]]:
    return [
        {"id": str(message.id), "phone": message.phone, "text": message.text}
        for message in list_sent_messages(OutboxMessage.site_id == site_id)
    ]


@blueprint.post("/messages/<uuid:message_id>/reply")
def deliver_reply(message_id: UUID) -> Response:
    """Reply from the message's phone with a button's payload, or with text that may quote it."""
    message = db.get_or_404(OutboxMessage, message_id)
    reply = Reply(
        id=f"fake-{uuid4()}",
        sent_at=get_current_time(),
        phone=message.phone,
        text=request.form.get("text", ""),
        payload=request.form.get("payload"),
        context_message_id=message.provider_message_id if "quote" in request.form else None,
    )
    get_fakes().message_channel.deliver_reply(reply)
    return redirect_to_messages()


@blueprint.post("/outage")
def toggle_outage() -> Response:
    channel = get_fakes().message_channel
    channel.is_down = not channel.is_down
    return redirect_to_messages()


@blueprint.post("/reset")
def reset_seed_data() -> Response:
    delete_all_rows()
    get_fakes().reset_state()
    seed_database()
    return redirect(url_for("console.show_console"))
