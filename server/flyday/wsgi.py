"""The gunicorn entry point: the production app with its scheduled jobs running."""

from flyday.production import create_app
from flyday.scheduler import start_scheduler

app = create_app()
start_scheduler(app)
