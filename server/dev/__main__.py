"""The dev entry point: creates, migrates and seeds the database, then serves the API."""

import argparse
import logging
import signal
import sys

import psycopg
from flask_migrate import upgrade

from dev.app import DevSettings, create_app
from dev.databases import create_database_if_missing, create_temporary_database
from dev.seed import is_database_empty, seed_database
from flyday.realtime import socketio
from flyday.scheduler import start_scheduler


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="the default lets a phone connect")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def serve_api(settings: DevSettings, host: str, port: int) -> None:
    app = create_app(settings)
    with app.app_context():
        upgrade()
        if is_database_empty():
            seed_database()
    scheduler = start_scheduler(app)
    print(f"App: {settings.web_app_url}", flush=True)
    print(f"Test logins, e-mail codes and messages: http://localhost:{port}/dev", flush=True)
    # The debugger stays off because the API is reachable from the local network.
    socketio.run(app, host=host, port=port, debug=False, allow_unsafe_werkzeug=True)
    scheduler.shutdown()


def main() -> None:
    arguments = parse_arguments()
    settings = DevSettings()
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    # Werkzeug's request log would print share and invitation tokens.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        if arguments.temporary_database:
            with create_temporary_database(settings.database_url) as database_url:
                serve_api(DevSettings(database_url=database_url), arguments.host, arguments.port)
        else:
            create_database_if_missing(settings.database_url)
            serve_api(settings, arguments.host, arguments.port)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL: start it, or set DATABASE_URL to your server ({cause})")


if __name__ == "__main__":
    main()
