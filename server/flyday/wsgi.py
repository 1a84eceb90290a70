"""The gunicorn entry point: the production app with its scheduled jobs running."""

import gc
import logging

from flyday.production import create_app
from flyday.scheduler import start_scheduler

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
logging.getLogger("flyday").setLevel(logging.INFO)

app = create_app()
# Without this, each large response triggers a collection that scans every imported module.
gc.freeze()
start_scheduler(app)
