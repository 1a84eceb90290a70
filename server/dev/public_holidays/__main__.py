"""Rewrites the app's constants/holidays.json. Run it once a year."""

import json
from pathlib import Path

from dev.public_holidays.generation import generate_holidays
from flyday.clock import get_current_time

OUTPUT_PATH = Path(__file__).parents[3] / "constants" / "holidays.json"

holidays = generate_holidays(get_current_time().year)
OUTPUT_PATH.write_text(json.dumps([holiday._asdict() for holiday in holidays]))
print(f"Wrote {len(holidays)} holidays to {OUTPUT_PATH}")
