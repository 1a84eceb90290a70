from datetime import UTC, datetime
from uuid import uuid4

from flyday.database import db
from flyday.planner.mutations import save_records
from flyday.planner.record_kinds import KIND_DEFINITIONS
from flyday.planner.record_schemas import DEFAULT_PREFERENCES, SINGLETON_KEY

DEFAULT_FIELDS = {
    "pattern": {
        "kind": "swing",
        "on_days": 14,
        "off_days": 14,
        "weekdays": None,
        "blocks": [{"on_days": 14, "off_days": 14, "shift_mode": "days"}],
        "travel_on_first_off_day": False,
        "travel_on_last_off_day": False,
        "anchor_date": "2027-03-01",
        "effective_from_date": "2026-07-01",
        "cycle_day_codes": "D" * 14 + "O" * 14,
    },
    "dayEntry": {"type": "sick", "shift_type": None, "hours": None, "note": None},
    "payProfile": {
        "basis": "dayRate",
        "day_rate": 1000,
        "travel_rate": None,
        "hourly_rate": 0,
        "annual_salary": 0,
        "usual_shift_hours": 12,
        "super_rate": 0.12,
        "savings_pct": 0.1,
        "tax_year": 2027,
        "tax_brackets": None,
        "includes_levy_and_offset": True,
        "has_study_loan": False,
        "is_leave_paid": False,
    },
    "scenario": {"name": "Pay rise", "rate_delta": 100, "extra_swings": 0, "unpaid_days": 0},
    "ticket": {
        "name": "First Aid",
        "issuer": None,
        "number": None,
        "issue_date": None,
        "expiry_date": None,
        "expiry_set_at": None,
        "photo_id": None,
        "shared_with_site_id": None,
    },
    "habit": {"name": "Gym", "target_per_week": 3, "created_at": "2027-01-01T00:00:00Z"},
    "habitLog": {"done": True},
    "wellbeingLog": {"sleep_hours": 7, "mood": 4, "fatigue": 2},
    "preferences": DEFAULT_PREFERENCES.model_dump(),
    "profile": {"display_name": "Sam Carter"},
}


def create_default_key(data):
    match data.record_kind:
        case "pattern":
            return data.effective_from_date
        case "dayEntry" | "wellbeingLog":
            return "2027-03-10"
        case "habitLog":
            return f"{uuid4()}:2027-03-10"
        case "payProfile" | "preferences" | "profile":
            return SINGLETON_KEY
        case _:
            return uuid4()


def create_planner_record(user, record_kind, key=None, **fields):
    """Commit a record whose data is the kind's defaults with fields on top, and return its key."""
    data = KIND_DEFINITIONS[record_kind].schema(**DEFAULT_FIELDS[record_kind] | fields)
    key = str(key or create_default_key(data))
    save_records(user.id, {key: data})
    db.session.commit()
    return key


def build_entry_data(**fields):
    return {"type": "sick", "shiftType": None, "hours": None, "note": None} | fields


def build_entry_mutation(date="2027-03-10", updated_at=None, **fields):
    return {
        "kind": "dayEntry",
        "key": date,
        "data": build_entry_data(**fields),
        "updatedAt": (updated_at or datetime.now(UTC)).isoformat(),
    }


def post_sync(client, mutations=(), cursor=None):
    response = client.post("/sync", json={"mutations": list(mutations), "cursor": cursor})
    assert response.status_code == 200, response.json
    return response.json
