import json
from io import BytesIO
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

HEADER = "name,phone,role,crew"
HEADER_CELLS = HEADER.split(",")
AMY_LINE = "Amy Wu,0412 345 678,Fitter,A crew"
AMY_CELLS = AMY_LINE.split(",")


def create_csv(*lines):
    return "\n".join(lines).encode()


def create_crew_csv(row_count):
    lines = (f"Member {index},0412{index:06d},Fitter,A crew" for index in range(row_count))
    return create_csv(HEADER, *lines)


def create_xlsx(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_sheet_xml(content, old_xml, new_xml):
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old_xml, new_xml))
    return output.getvalue()


class ImportClient:
    """Calls the import routes of one site as the app does."""

    def __init__(self, client, site):
        self.client = client
        self.site = site

    def post_file(self, action, content, **fields):
        return self.client.post(
            f"/sites/{self.site.id}/import/{action}",
            data={"file": (BytesIO(content), "crew.csv"), **fields},
        )

    def build_mapping(self, content, changes):
        return json.dumps(self.post_file("preview", content).json["mapping"] | changes)

    def preview_file(self, content, **mapping_changes):
        mapping = self.build_mapping(content, mapping_changes)
        return self.post_file("preview", content, mapping=mapping).json

    def list_errors(self, content, **mapping_changes):
        return [row["errors"] for row in self.preview_file(content, **mapping_changes)["rows"]]

    def commit_file(self, content, skipped_row_count=0, import_id=None, **mapping_changes):
        return self.post_file(
            "commit",
            content,
            mapping=self.build_mapping(content, mapping_changes),
            importId=import_id or uuid4(),
            skippedRowCount=skipped_row_count,
        )

    def get_members_by_name(self):
        members = self.client.get(f"/sites/{self.site.id}/members").json["members"]
        return {member["name"]: member for member in members}
