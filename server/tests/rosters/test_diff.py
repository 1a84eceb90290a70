from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from flyday.rosters.diff import build_diff, list_row_changes
from flyday.rosters.rows import MemberRow
from tests.rosters.factories import JANUARY_1, publish_roster

DAY_COUNT = 90
EMPTY_ROW = "-" * DAY_COUNT
MEMBER_IDS = [UUID(int=number) for number in range(5)]

row_strategy = st.one_of(
    st.text("DNOTLS-", min_size=DAY_COUNT, max_size=DAY_COUNT),
    st.text("DO-", max_size=20).map(lambda day_codes: day_codes.ljust(DAY_COUNT, "-")),
)
version_strategy = st.dictionaries(st.sampled_from(MEMBER_IDS), row_strategy)


def create_rows(version):
    return [
        MemberRow(member_id, "Same Name", "Fitter", "A crew", day_codes, day_codes)
        for member_id, day_codes in version.items()
    ]


def list_all_changes(from_version, to_version):
    changes, offset = [], 0
    while offset is not None:
        row_changes = list_row_changes(create_rows(from_version), create_rows(to_version))
        page = build_diff(JANUARY_1, row_changes, offset)
        changes.extend(page.changes)
        offset = page.next_offset
    return changes


def summarize_changes(diff):
    keys = ("kind", "startDate", "endDate", "fromDayCode", "toDayCode")
    return [tuple(change[key] for key in keys) for change in diff["changes"]]


@settings(derandomize=True, deadline=None)
@given(version_strategy, version_strategy)
def test_applying_diff_to_one_version_gives_the_other(from_version, to_version):
    cells = {member_id: list(from_version.get(member_id, EMPTY_ROW)) for member_id in MEMBER_IDS}

    for change in list_all_changes(from_version, to_version):
        start_index = (change.start_date - JANUARY_1).days
        for day_index in range(start_index, (change.end_date - JANUARY_1).days + 1):
            assert cells[change.member_id][day_index] == change.from_day_code
            cells[change.member_id][day_index] = change.to_day_code

    for member_id in MEMBER_IDS:
        assert "".join(cells[member_id]) == to_version.get(member_id, EMPTY_ROW)


def test_three_different_cells_give_three_changes(roster, site, member):
    first_version = publish_roster(site, JANUARY_1, {member: "DDD-"})
    second_version = publish_roster(site, JANUARY_1, {member: "-DLN"})

    diff = roster.compare_versions(first_version, second_version).json

    assert summarize_changes(diff) == [
        ("changed", "2027-01-03", "2027-01-03", "D", "L"),
        ("added", "2027-01-04", "2027-01-04", "-", "N"),
        ("removed", "2027-01-01", "2027-01-01", "D", "-"),
    ]


def test_50_cells_are_listed_one_by_one(roster, member):
    roster.send_edits((member, "2027-01-01", "D" * 50))

    assert len(roster.read_draft_changes()["changes"]) == 50


def test_51_cells_are_listed_as_runs(roster, member):
    roster.send_edits((member, "2027-01-01", "D" * 31 + "O" * 20))

    assert summarize_changes(roster.read_draft_changes()) == [
        ("added", "2027-01-01", "2027-01-31", "-", "D"),
        ("added", "2027-02-01", "2027-02-20", "-", "O"),
    ]


def test_long_diff_is_paged_with_full_totals():
    rows = create_rows(dict.fromkeys(MEMBER_IDS, "DO" * 45))

    page = build_diff(JANUARY_1, list_row_changes([], rows), offset=200)

    assert (len(page.changes), page.next_offset, page.added_cell_count) == (200, 400, 450)


def test_compare_rejects_versions_of_different_quarters(roster, site, member):
    first_version = publish_roster(site, JANUARY_1, {member: "D"})
    second_version = publish_roster(site, JANUARY_1.replace(month=4), {member: "D"})

    assert roster.compare_versions(first_version, second_version).status_code == 422
