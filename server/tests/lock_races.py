from contextlib import contextmanager

from flask import current_app
from sqlalchemy import event

from flyday.database import db


@contextmanager
def commit_before_lock(lock_name, write):
    """Commit write in another session when the code under test first asks for lock_name.

    That is what a transaction sees after it has waited for the lock's previous holder.
    """
    pending_writes = [write]

    def intercept_statement(connection, cursor, statement, parameters, context, is_many):
        is_lock = "pg_advisory_xact_lock" in statement and lock_name in parameters.values()
        if is_lock and pending_writes:
            with current_app.app_context():
                pending_writes.pop()()
                db.session.commit()

    event.listen(db.engine, "before_cursor_execute", intercept_statement)
    try:
        yield
    finally:
        event.remove(db.engine, "before_cursor_execute", intercept_statement)
