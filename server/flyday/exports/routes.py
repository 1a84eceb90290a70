from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from flyday.auth.sessions import token_auth
from flyday.exports.crew_list import TEMPLATE_HEADERS, build_crew_table
from flyday.exports.roster_export import iterate_roster_table, load_roster_export
from flyday.exports.roster_workbook import build_roster_workbook
from flyday.exports.schemas import ExportFormat, ExportQuery, RosterExportQuery
from flyday.exports.sheet_xml import CellValue
from flyday.exports.table_workbook import build_table_workbook
from flyday.sites.access import require_superintendent, require_supervisor
from flyday.spreadsheets import FILE_SCHEMA, XLSX_MEDIA_TYPE, send_csv, send_download

# The format parameter selects the media type of each response.
ANY_MEDIA_TYPE = "*/*"

blueprint = APIBlueprint("exports", __name__, url_prefix="/sites/<uuid:site_id>/export")


def send_crew_table(
    rows: list[list[CellValue]], base_name: str, file_format: ExportFormat
) -> Response:
    if file_format == "csv":
        return send_csv(rows, f"{base_name}.csv")
    return send_download(build_table_workbook("Crew", rows), XLSX_MEDIA_TYPE, f"{base_name}.xlsx")


@blueprint.get("/roster")
@blueprint.auth_required(token_auth)
@blueprint.input(RosterExportQuery, location="query", arg_name="query")
@blueprint.output(FILE_SCHEMA, content_type=ANY_MEDIA_TYPE)
def export_roster(site_id: UUID, query: RosterExportQuery) -> Response:
    roster = load_roster_export(require_supervisor(site_id), query)
    file_name = f"roster-{roster.quarter_start}.{query.format}"
    if query.format == "csv":
        return send_csv(iterate_roster_table(roster), file_name)
    return send_download(build_roster_workbook(roster), XLSX_MEDIA_TYPE, file_name)


@blueprint.get("/crew")
@blueprint.auth_required(token_auth)
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(FILE_SCHEMA, content_type=ANY_MEDIA_TYPE)
def export_crew(site_id: UUID, query: ExportQuery) -> Response:
    return send_crew_table(build_crew_table(require_supervisor(site_id)), "crew", query.format)


@blueprint.get("/template")
@blueprint.auth_required(token_auth)
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(FILE_SCHEMA, content_type=ANY_MEDIA_TYPE)
def export_template(site_id: UUID, query: ExportQuery) -> Response:
    require_superintendent(site_id)
    return send_crew_table([TEMPLATE_HEADERS], "crew-template", query.format)
