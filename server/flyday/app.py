from pathlib import Path
from typing import Literal

from apiflask import APIFlask
from flask import Flask
from flask_compress import Compress
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from pydantic_core import from_json, to_json
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.middleware.proxy_fix import ProxyFix

from flyday import health
from flyday.absences import routes as absences_routes
from flyday.accounts import routes as accounts_routes
from flyday.attendance import routes as attendance_routes
from flyday.auth import routes as auth_routes
from flyday.backfill import routes as backfill_routes
from flyday.billing import routes as billing_routes
from flyday.config import Settings
from flyday.database import db
from flyday.dependencies import Dependencies
from flyday.errors import ErrorResponse, format_error
from flyday.exception_handlers import handle_database_outage, handle_unexpected_exception
from flyday.exports import routes as exports_routes
from flyday.imports import routes as imports_routes
from flyday.json_provider import ResponseJsonProvider
from flyday.memberships import routes as memberships_routes
from flyday.notifications import routes as notifications_routes
from flyday.openapi import finalize_spec
from flyday.planner import routes as planner_routes
from flyday.rate_limits import limiter
from flyday.realtime import socketio
from flyday.replies import routes as replies_routes
from flyday.reports import routes as reports_routes
from flyday.request_guards import validate_request
from flyday.request_log import log_request, start_request_timer
from flyday.rosters import routes as rosters_routes
from flyday.security_headers import add_security_headers
from flyday.sharing import routes as sharing_routes
from flyday.sites import routes as sites_routes
from flyday.sites.sockets import register_socket_handlers
from flyday.wallet import routes as wallet_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
DATABASE_ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    "hide_parameters": True,
    "json_serializer": to_json,
    "json_deserializer": from_json,
}

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    planner_routes.blueprint,
    notifications_routes.blueprint,
    sites_routes.blueprint,
    wallet_routes.blueprint,
    rosters_routes.blueprint,
    backfill_routes.blueprint,
    attendance_routes.blueprint,
    absences_routes.blueprint,
    memberships_routes.blueprint,
    replies_routes.blueprint,
    sharing_routes.blueprint,
    accounts_routes.blueprint,
    billing_routes.blueprint,
    imports_routes.blueprint,
    exports_routes.blueprint,
    reports_routes.blueprint,
]


def register_request_hooks(app: APIFlask) -> None:
    app.before_request(start_request_timer)
    app.before_request(validate_request)
    app.after_request(log_request)
    app.after_request(add_security_headers)
    app.error_processor(format_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_exception)


def trust_proxies(app: Flask, proxy_count: int) -> None:
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )


def create_app(
    settings: Settings, dependencies: Dependencies, async_mode: Literal["threading", "gevent"]
) -> APIFlask:
    app = APIFlask(__name__, title="Flyday API", version="0.1.0", docs_path=None)
    app.config.update(
        SETTINGS=settings,
        DEPENDENCIES=dependencies,
        SECRET_KEY=settings.secret_key,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=DATABASE_ENGINE_OPTIONS,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        COMPRESS_MIMETYPES=["application/json", "text/calendar"],
        # The default levels of gzip and Brotli are slow on a large roster.
        COMPRESS_LEVEL=3,
        COMPRESS_BR_LEVEL=1,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=ErrorResponse.model_json_schema(),
        VALIDATION_ERROR_SCHEMA=ErrorResponse.model_json_schema(),
    )
    app.json = ResponseJsonProvider(app)
    app.spec_processor(finalize_spec)
    register_request_hooks(app)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    Compress(app)
    CORS(app, origins=[settings.web_app_url], expose_headers=["Content-Disposition"], max_age=7200)
    limiter.init_app(app)
    # React Native sends the API's own address as Origin. Sockets authenticate by token and never
    # by cookie, so accepting every origin is safe.
    socketio.init_app(
        app, async_mode=async_mode, message_queue=settings.redis_url, cors_allowed_origins="*"
    )
    register_socket_handlers()
    trust_proxies(app, settings.trusted_proxy_count)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
