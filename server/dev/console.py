"""A page that lists the test logins and what the fakes have sent."""

from dataclasses import asdict
from typing import cast

from apiflask import APIBlueprint
from flask import redirect, render_template, url_for
from werkzeug import Response

from dev.databases import delete_all_rows
from dev.fakes import FakeDependencies
from dev.seed import seed_database
from dev.seed.logins import TEST_LOGINS, TEST_PASSWORD
from flyday.dependencies import get_dependencies, get_settings

blueprint = APIBlueprint(
    "console", __name__, url_prefix="/dev", template_folder="templates", enable_openapi=False
)


def get_fakes() -> FakeDependencies:
    return cast(FakeDependencies, get_dependencies())


@blueprint.get("")
def show_console() -> str:
    return render_template(
        "console.html",
        web_app_url=get_settings().web_app_url,
        logins=TEST_LOGINS,
        password=TEST_PASSWORD,
        emails=get_fakes().email_sender.sent_emails[::-1],
    )


@blueprint.get("/emails")
def list_emails() -> list[dict[str, str]]:
    return [asdict(email) for email in get_fakes().email_sender.sent_emails]


@blueprint.post("/reset")
def reset_seed_data() -> Response:
    delete_all_rows()
    get_fakes().reset_state()
    seed_database()
    return redirect(url_for("console.show_console"))
