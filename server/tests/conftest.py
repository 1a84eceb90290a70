from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade

from dev.app import DevSettings, create_app
from dev.databases import create_temporary_database, delete_all_rows
from flyday.auth.sessions import create_session_token
from flyday.database import db
from flyday.dependencies import get_dependencies
from flyday.rate_limits import limiter
from flyday.realtime import socketio
from tests.factories import create_site, create_user


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context and database session, as in production."""

    token = None

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def migrated_app():
    with create_temporary_database(DevSettings().database_url) as database_url:
        app = create_app(DevSettings(database_url=database_url, redis_url=None))
        app.test_client_class = IsolatedClient
        with app.app_context():
            upgrade()
        yield app


@pytest.fixture
def app(migrated_app):
    """An application context over an empty database.

    db.session here is not the request's: call db.session.refresh on a loaded object to see what a
    request changed.
    """
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        delete_all_rows()
        get_dependencies().reset_state()
        limiter.reset()


@pytest.fixture
def fakes(app):
    return get_dependencies()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    def create_signed_in_client(user, method="password"):
        client = app.test_client()
        client.token = create_session_token(user, method)
        db.session.commit()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_signed_in_client


@pytest.fixture
def connect_socket(app):
    def connect_site_socket(client, site):
        credentials = {"token": client.token, "siteId": str(site.id)}
        with app.app_context():
            return socketio.test_client(app, auth=credentials)

    return connect_site_socket


@pytest.fixture
def set_time(time_machine):
    def set_site_time(local_time, timezone="Australia/Perth"):
        instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(timezone))
        time_machine.move_to(instant.timestamp(), tick=True)

    return set_site_time


@pytest.fixture
def owner(app):
    return create_user(display_name="Morgan Reid")


@pytest.fixture
def site(owner):
    return create_site(owner)


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)
