"""Factories for the rows that most features need. Each commits; keyword arguments set columns."""

from itertools import count

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from flyday.audit.models import AuditEvent
from flyday.auth.models import User
from flyday.database import db
from flyday.sites.models import CrewMember, Site

sequence = count(1)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_user(password=None, **columns):
    number = next(sequence)
    defaults = {
        "email": f"user{number}@example.com",
        "display_name": f"User {number}",
        "password_hash": password and generate_password_hash(password, "pbkdf2:sha256:1"),
    }
    return save_row(User(**defaults | columns))


def create_site(owner=None, **columns):
    defaults = {
        "owner_user_id": (owner or create_user()).id,
        "name": "Red Hill Mine",
        "timezone": "Australia/Perth",
        "country": "AU",
        "plan": "paid",
    }
    return save_row(Site(**defaults | columns))


def create_crew_member(site, **columns):
    number = next(sequence)
    defaults = {
        "name": f"Member {number}",
        "phone": f"+61412{number:06d}",
        "role": "Fitter",
        "crew_name": "A crew",
    }
    return save_row(CrewMember(site_id=site.id, **defaults | columns))


def list_audit_texts(kind=None):
    statement = select(AuditEvent.text).order_by(AuditEvent.id)
    return list(db.session.scalars(statement.filter_by(kind=kind) if kind else statement))
