from typing import get_args

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from flyday.auth.models import User
from flyday.billing.subscriptions import set_user_plan
from flyday.database import db
from flyday.sites.models import Plan


@click.command("set-plan")
@click.argument("email")
@click.argument("plan", type=click.Choice(get_args(Plan)))
@with_appcontext
def set_plan(email: str, plan: Plan) -> None:
    """Set the plan of the account EMAIL and of every site that it owns."""
    user = db.session.scalar(select(User).filter_by(email=email.lower()))
    if user is None:
        raise click.ClickException(f"No account has the e-mail address {email}")
    set_user_plan(user.id, plan, actor_id=None)
    db.session.commit()
    click.echo(f"{user.email} is on the {plan} plan")
