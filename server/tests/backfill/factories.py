from flyday.backfill.gaps import find_active_gap
from flyday.rosters.effective_roster import get_draft_day_codes, get_effective_day_codes
from tests.attendance.factories import (
    SHIFT_DATE,
    create_rostered_member,
    deliver_messages,
    record_answer,
)


def create_gap(client, site, day_code="D", day=SHIFT_DATE, name="Bree Walsh"):
    member = create_rostered_member(site, day_code, day=day, name=name)
    record_answer(client, member, "no", day)
    return find_active_gap(member.id, day)


def create_candidate(gap, name="Nia Owens", **columns):
    return create_rostered_member(gap.site, "O", day=gap.date, name=name, **columns)


def create_candidates(gap, count):
    """Return candidates named A, B, C and so on, which is also their rank."""
    return [create_candidate(gap, name) for name in "ABCDEFG"[:count]]


def get_gap_url(gap):
    return f"/sites/{gap.site_id}/backfill/gaps/{gap.id}"


def get_backfill(client, gap):
    return client.get(get_gap_url(gap)).json


def send_offers(client, gap, **fields):
    response = client.post(
        f"/sites/{gap.site_id}/backfill/offers", json={"gapId": gap.id, **fields}
    )
    deliver_messages()
    return response


def assign_cover(client, gap, member):
    return client.put(f"{get_gap_url(gap)}/cover", json={"memberId": member.id})


def get_offer_statuses(client, gap):
    return {offer["name"]: offer["status"] for offer in get_backfill(client, gap)["offers"]}


def get_gap_status(client, gap):
    return get_backfill(client, gap)["gap"]["status"]


def get_day_codes(gap, member):
    """Return member's code on the gap's date in the effective roster, then in the draft."""
    return tuple(
        read_day_codes(gap.site_id, gap.date, gap.date, [member.id])[member.id]
        for read_day_codes in (get_effective_day_codes, get_draft_day_codes)
    )
