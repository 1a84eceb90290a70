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
# At the default of 700, a 2,000-member response spends a tenth of its time in collections.
gc.set_threshold(50_000)
start_scheduler(app)
