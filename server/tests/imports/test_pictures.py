from io import BytesIO

import PIL.Image
import pytest
from openpyxl import load_workbook
from openpyxl.chart import BarChart
from openpyxl.drawing.image import Image

from flyday.imports.tables import read_table
from tests.imports.factories import AMY_CELLS, HEADER_CELLS, create_xlsx, replace_sheet_xml


def create_xlsx_with_logo_and_chart_sheet():
    logo = BytesIO()
    PIL.Image.new("RGB", (1, 1)).save(logo, "PNG")
    workbook = load_workbook(BytesIO(create_xlsx(Crew=[HEADER_CELLS, AMY_CELLS])))
    workbook["Crew"].add_image(Image(logo), "F1")
    workbook.create_chartsheet().add_chart(BarChart())
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.filterwarnings("ignore:The image .* will be removed")
def test_workbook_with_a_picture_on_a_chart_sheet_is_read():
    # openpyxl cannot write a picture to a chart sheet, so link it to the crew sheet's drawing.
    content = replace_sheet_xml(
        create_xlsx_with_logo_and_chart_sheet(),
        b'Target="/xl/drawings/drawing2.xml"',
        b'Target="/xl/drawings/drawing1.xml"',
    )

    assert read_table(content).rows[0].cells == AMY_CELLS
