from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from flyday.clock import get_current_time
from flyday.database import db
from flyday.messaging.models import OutboxMessage, PhoneConsent

OPT_OUT_CAUSE = "They replied STOP"


def get_opted_out_phones(phones: Collection[str]) -> set[str]:
    statement = select(PhoneConsent.phone).where(
        PhoneConsent.phone.in_(phones), PhoneConsent.is_opted_out
    )
    return set(db.session.scalars(statement))


def save_consent(phone: str, *, is_opted_out: bool, changed_at: datetime) -> bool:
    """Return False, and keep the stored choice, if that is newer than changed_at."""
    values = {"is_opted_out": is_opted_out, "changed_at": changed_at}
    saved_phone = db.session.scalar(
        insert(PhoneConsent)
        .values(phone=phone, **values)
        .on_conflict_do_update(
            index_elements=[PhoneConsent.phone],
            set_=values,
            where=PhoneConsent.changed_at <= changed_at,
        )
        .returning(PhoneConsent.phone)
    )
    return saved_phone is not None


def requeue_blocked_messages(phone: str) -> None:
    """Queue again the messages that an opt-out kept from phone."""
    db.session.execute(
        update(OutboxMessage)
        .filter_by(phone=phone, failure_cause=OPT_OUT_CAUSE)
        .values(status="queued", failure_cause=None, next_attempt_at=get_current_time())
    )
