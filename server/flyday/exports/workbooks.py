"""Building blocks for openpyxl's write-only mode, which streams rows to a temporary file."""

import re
from dataclasses import dataclass, field
from datetime import date
from io import BytesIO
from typing import Literal

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Border, Font, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.header_footer import HeaderFooterItem
from openpyxl.worksheet.page import PageMargins
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

NAVY = "0A1628"
WHITE = "FFFFFF"
SECONDARY_TEXT_COLOR = "4A5468"
GRID_SIDE = Side(style="thin", color="B4B9C6")
GRID_BORDER = Border(left=GRID_SIDE, right=GRID_SIDE, top=GRID_SIDE, bottom=GRID_SIDE)
TEXT_FORMAT = "@"
DATE_FORMAT = "dd/mm/yyyy"
XML_ILLEGAL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | int | date | None


# Compared by identity, so that a style is a cheap dictionary key.
@dataclass(frozen=True, eq=False)
class CellStyle:
    fill_color: str | None = None
    text_color: str = NAVY
    font_size: int = 10
    is_bold: bool = False
    alignment: Literal["left", "center"] = "left"
    overflow: Literal["spill", "shrink", "wrap"] = "spill"
    border: Border = field(default_factory=Border)
    number_format: str = "General"


StyledValue = tuple[CellValue, CellStyle]


class SheetWriter:
    """Writes a workbook with one sheet."""

    def __init__(self, title: str, column_widths: list[float]) -> None:
        self.workbook = Workbook(write_only=True)
        self.sheet: Worksheet = self.workbook.create_sheet(title)
        self.cells_by_style: dict[CellStyle, Cell] = {}
        for column_number, width in enumerate(column_widths, start=1):
            self.sheet.column_dimensions[get_column_letter(column_number)].width = width

    def set_up_printing(self, paper_size: str, header_row_count: int) -> None:
        """Print in landscape, one page wide, with the header rows on every page."""
        self.sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
        self.sheet.page_setup.orientation = "landscape"
        self.sheet.page_setup.paperSize = paper_size
        self.sheet.page_setup.fitToHeight = 0
        self.sheet.page_margins = PageMargins(0.35, 0.35, top=0.4, bottom=0.55, footer=0.28)
        self.sheet.print_title_rows = f"1:{header_row_count}"
        footer = HeaderFooterItem()
        footer.left.text = "Flyday"
        footer.right.text = "Page &P of &N"
        self.sheet.HeaderFooter.oddFooter = footer

    def create_styled_cell(self, style: CellStyle) -> Cell:
        cell = WriteOnlyCell(self.sheet)
        cell.font = Font("Calibri", style.font_size, bold=style.is_bold, color=style.text_color)
        if style.fill_color:
            cell.fill = PatternFill("solid", fgColor=style.fill_color)
        cell.alignment = Alignment(
            horizontal=style.alignment,
            vertical="center",
            shrink_to_fit=style.overflow == "shrink",
            wrap_text=style.overflow == "wrap",
        )
        cell.border = style.border
        cell.number_format = style.number_format
        return cell

    def fill_cell(self, value: CellValue, style: CellStyle) -> Cell:
        """Return the one cell that has style, holding value. Styling a new cell is far slower."""
        if style not in self.cells_by_style:
            self.cells_by_style[style] = self.create_styled_cell(style)
        cell = self.cells_by_style[style]
        if isinstance(value, str):
            cell.value = XML_ILLEGAL_CHARACTER_PATTERN.sub("", value)
            # openpyxl would otherwise store text that starts with = as a formula.
            cell.data_type = "s"
        else:
            cell.value = value
        return cell

    def append_row(self, cells: list[StyledValue]) -> None:
        # A generator, because each cell must be written before fill_cell reuses it.
        self.sheet.append(self.fill_cell(value, style) for value, style in cells)

    def save_bytes(self) -> bytes:
        output = BytesIO()
        self.workbook.save(output)
        return output.getvalue()
