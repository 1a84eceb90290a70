"""A roster as a wall chart: one A3 page wide, with the title, legend and dates on every page."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date
from functools import cache
from itertools import groupby

from openpyxl.styles import Border, Side
from openpyxl.worksheet.worksheet import Worksheet

from flyday.cooperation import iterate_cooperatively
from flyday.exports.roster_export import RosterExport
from flyday.exports.workbooks import (
    GRID_BORDER,
    GRID_SIDE,
    NAVY,
    SECONDARY_TEXT_COLOR,
    WHITE,
    CellStyle,
    SheetWriter,
    StyledValue,
)
from flyday.rosters.day_codes import NOT_ROSTERED
from flyday.rosters.headcounts import count_on_shift
from flyday.rosters.quarters import format_quarter
from flyday.rosters.rows import MemberRow
from flyday.schemas import ShiftType

LABEL_COLUMN_WIDTHS: list[float] = [23, 13]
DAY_COLUMN_WIDTH = 2.4
ROW_HEIGHT = 21
SPACER_ROW_HEIGHT = 7
TITLE_ROW_HEIGHT = 32
LEGEND_LABEL_COLUMN_COUNT = 4
# The title, version, legend, spacer, month, weekday and date rows.
HEADER_ROW_COUNT = 7
SHADE_COLOR = "DDE0E8"

PLAIN_STYLE = CellStyle(font_size=12)
TITLE_STYLE = CellStyle(font_size=22, is_bold=True)
NAME_STYLE = CellStyle(font_size=12, is_bold=True, overflow="shrink", border=GRID_BORDER)
ROLE_STYLE = CellStyle(text_color=SECONDARY_TEXT_COLOR, overflow="shrink", border=GRID_BORDER)
DAY_STYLE = CellStyle(font_size=11, is_bold=True, alignment="center", border=GRID_BORDER)
DATE_STYLE = replace(DAY_STYLE, font_size=9, overflow="shrink")
WEEKEND_STYLE = replace(DATE_STYLE, fill_color=SHADE_COLOR)
COUNT_STYLE = replace(DATE_STYLE, is_bold=False)
CREW_COUNT_STYLE = replace(COUNT_STYLE, fill_color=SHADE_COLOR)
BAND_LABEL_STYLE = CellStyle(fill_color=NAVY, text_color=WHITE, font_size=12, is_bold=True)
CREW_LABEL_STYLE = replace(NAME_STYLE, fill_color=SHADE_COLOR)

DAY_CODE_LABELS = {"D": "Days", "N": "Nights", "O": "Off", "T": "Travel", "L": "Leave", "S": "Sick"}
# The app's hues, at lightness steps that stay apart in greyscale: O, T, D, L, S, N.
DAY_CODE_CELLS: dict[str, StyledValue] = {
    "O": ("O", replace(DAY_STYLE, text_color="6B7488", font_size=9, is_bold=False)),
    "T": ("T", replace(DAY_STYLE, fill_color="D6F0FF")),
    "D": ("D", replace(DAY_STYLE, fill_color="FDC425")),
    "L": ("L", replace(DAY_STYLE, fill_color="5CC48C")),
    "S": ("S", replace(DAY_STYLE, fill_color="CF3B2F", text_color=WHITE)),
    "N": ("N", replace(DAY_STYLE, fill_color="1E3A5F", text_color=WHITE)),
    NOT_ROSTERED: (None, DAY_STYLE),
}
HEADCOUNT_LABELS: dict[ShiftType | None, str] = {None: "On site", "day": "Days", "night": "Nights"}


@cache
def add_week_border(style: CellStyle) -> CellStyle:
    border = Border(left=Side("medium", NAVY), right=GRID_SIDE, top=GRID_SIDE, bottom=GRID_SIDE)
    return replace(style, border=border)


def mark_mondays(dates: list[date], cells: Iterable[StyledValue]) -> list[StyledValue]:
    return [
        (value, add_week_border(style) if day.weekday() == 0 else style)
        for day, (value, style) in zip(dates, cells, strict=True)
    ]


def append_title(writer: SheetWriter, roster: RosterExport) -> None:
    title = f"{roster.site_name} roster · {format_quarter(roster.quarter_start)}"
    writer.append_row([(title, TITLE_STYLE)], TITLE_ROW_HEIGHT)
    writer.append_row([(roster.version_label, PLAIN_STYLE)])


def append_legend(writer: SheetWriter) -> None:
    empty_cell: StyledValue = (None, PLAIN_STYLE)
    cells = [empty_cell] * len(LABEL_COLUMN_WIDTHS)
    for day_code, label in DAY_CODE_LABELS.items():
        cells += [DAY_CODE_CELLS[day_code], (f" {label}", PLAIN_STYLE)]
        cells += [empty_cell] * (LEGEND_LABEL_COLUMN_COUNT - 1)
    writer.append_row(cells)
    writer.append_row([], SPACER_ROW_HEIGHT)


def append_dates(writer: SheetWriter, dates: list[date]) -> None:
    months = [f"{day:%B %Y}" if day.day == 1 else None for day in dates]
    writer.append_row([(label, BAND_LABEL_STYLE) for label in ["Name", "Role", *months]])

    styles = [WEEKEND_STYLE if day.isoweekday() > 5 else DATE_STYLE for day in dates]
    label_cells: list[StyledValue] = [(None, PLAIN_STYLE)] * len(LABEL_COLUMN_WIDTHS)
    weekday_cells = zip((f"{day:%a}"[0] for day in dates), styles, strict=True)
    day_cells = zip((day.day for day in dates), styles, strict=True)
    writer.append_row(label_cells + mark_mondays(dates, weekday_cells))
    writer.append_row(label_cells + mark_mondays(dates, day_cells))


def append_headcounts(writer: SheetWriter, dates: list[date], rows: list[MemberRow]) -> None:
    writer.append_row([], SPACER_ROW_HEIGHT)
    for shift_type, label in HEADCOUNT_LABELS.items():
        counts = count_on_shift(rows, len(dates), shift_type)
        count_cells = mark_mondays(dates, ((count, COUNT_STYLE) for count in counts))
        writer.append_row([(label, NAME_STYLE), ("Headcount", ROLE_STYLE), *count_cells])


def append_crew(writer: SheetWriter, dates: list[date], rows: list[MemberRow]) -> None:
    counts = count_on_shift(rows, len(dates), shift_type=None)
    writer.append_row([], SPACER_ROW_HEIGHT)
    writer.append_row(
        [
            (f"{rows[0].crew_name} · {len(rows):,}", CREW_LABEL_STYLE),
            ("On site", CREW_LABEL_STYLE),
            *mark_mondays(dates, ((count, CREW_COUNT_STYLE) for count in counts)),
        ]
    )
    for row in iterate_cooperatively(rows):
        day_cells = mark_mondays(dates, (DAY_CODE_CELLS[code] for code in row.day_codes))
        writer.append_row([(row.name, NAME_STYLE), (row.role, ROLE_STYLE), *day_cells])


def build_roster_workbook(roster: RosterExport) -> bytes:
    dates = roster.list_dates()
    writer = SheetWriter(
        "Roster", LABEL_COLUMN_WIDTHS + [DAY_COLUMN_WIDTH] * len(dates), ROW_HEIGHT
    )
    writer.set_up_printing(Worksheet.PAPERSIZE_A3, HEADER_ROW_COUNT)
    writer.sheet.freeze_panes = f"C{HEADER_ROW_COUNT + 1}"
    writer.sheet.sheet_view.showGridLines = False

    append_title(writer, roster)
    append_legend(writer)
    append_dates(writer, dates)
    append_headcounts(writer, dates, roster.rows)
    crews = groupby(roster.rows, key=lambda row: row.crew_name.lower())
    for _, crew_rows in iterate_cooperatively(crews):
        append_crew(writer, dates, list(crew_rows))
    return writer.save_bytes()
