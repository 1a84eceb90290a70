from apiflask import APIFlask

from dev import console
from dev.fakes import FakeDependencies
from flyday import app
from flyday.config import Settings


class DevSettings(Settings):
    database_url: str = "postgresql:///flyday_dev"
    secret_key: str = "development-only-secret-key-0123456789"
    web_app_url: str = "http://localhost:8081"
    operator_email: str | None = "operator@example.com"


def create_app(settings: DevSettings | None = None) -> APIFlask:
    """Build the app with fakes for every outside system, and the dev console."""
    dev_app = app.create_app(settings or DevSettings(), FakeDependencies(), "threading")
    dev_app.register_blueprint(console.blueprint)
    return dev_app
