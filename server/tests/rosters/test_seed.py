from datetime import datetime, timedelta

import pytest
import time_machine

from dev.seed.rosters import seed_rosters
from dev.seed.site import seed_site
from flyday.rosters.versions import find_published_until_date


@pytest.mark.parametrize("today", ["2027-01-01", "2027-02-26", "2027-02-27", "2027-03-31"])
def test_seed_publishes_next_three_weeks_on_any_date(owner, today):
    with time_machine.travel(datetime.fromisoformat(f"{today}T12:00+08:00")):
        site = seed_site(owner, [])

        seed_rosters(site, owner)

        assert find_published_until_date(site.id) >= site.get_today() + timedelta(weeks=3)
