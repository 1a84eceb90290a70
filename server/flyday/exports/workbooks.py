"""openpyxl builds the workbook, its styles and its print setup; sheet_xml.py adds the rows."""

from dataclasses import dataclass, field
from io import BytesIO
from typing import Literal

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Alignment, Border, Font, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.header_footer import HeaderFooterItem
from openpyxl.worksheet.page import PageMargins
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from flyday.exports.sheet_xml import CellValue, build_row_xml, insert_rows

NAVY = "0A1628"
WHITE = "FFFFFF"
SECONDARY_TEXT_COLOR = "4A5468"
GRID_SIDE = Side(style="thin", color="B4B9C6")
GRID_BORDER = Border(left=GRID_SIDE, right=GRID_SIDE, top=GRID_SIDE, bottom=GRID_SIDE)
TEXT_FORMAT = "@"
DATE_FORMAT = "dd/mm/yyyy"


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

    def __init__(
        self, title: str, column_widths: list[float], row_height: int | None = None
    ) -> None:
        self.workbook = Workbook()
        self.sheet: Worksheet = self.workbook.worksheets[0]
        self.sheet.title = title
        self.row_height = row_height
        self.rows_xml: list[str] = []
        self.style_ids: dict[CellStyle, int] = {}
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

    def register_style(self, style: CellStyle) -> int:
        """Add style to the workbook and return its id."""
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
        self.style_ids[style] = cell.style_id
        return cell.style_id

    def append_row(self, cells: list[StyledValue], height: int | None = None) -> None:
        cells_with_ids = [
            (value, self.style_ids.get(style) or self.register_style(style))
            for value, style in cells
        ]
        row_number = len(self.rows_xml) + 1
        self.rows_xml.append(build_row_xml(row_number, cells_with_ids, height or self.row_height))

    def save_bytes(self) -> bytes:
        # openpyxl derives the sheet's declared size from the cells that it has created.
        self.sheet.cell(row=1, column=1)
        self.sheet.cell(row=len(self.rows_xml), column=len(self.sheet.column_dimensions))
        workbook_file = BytesIO()
        self.workbook.save(workbook_file)
        return insert_rows(workbook_file, self.rows_xml)
