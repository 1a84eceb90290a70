from uuid import UUID

from apiflask import APIBlueprint

from flyday.auth.sessions import token_auth
from flyday.database import db
from flyday.dependencies import get_settings
from flyday.imports.commit import commit_import
from flyday.imports.limits import MAX_FILE_BYTES
from flyday.imports.preview import build_preview
from flyday.imports.schemas import (
    ImportCommitForm,
    ImportLinkResponse,
    ImportPreviewForm,
    ImportPreviewResponse,
    ImportResultResponse,
)
from flyday.imports.tables import read_table
from flyday.request_guards import MEGABYTE, RAW_BODY_BYTE_LIMITS
from flyday.sites.access import require_superintendent
from flyday.sites.locking import lock_site

# Leaves room beside the file for the mapping and the multipart framing.
MAX_BODY_BYTES = MAX_FILE_BYTES + MEGABYTE // 2

blueprint = APIBlueprint("imports", __name__, url_prefix="/sites/<uuid:site_id>/import")

RAW_BODY_BYTE_LIMITS["imports.preview_crew_import"] = MAX_BODY_BYTES
RAW_BODY_BYTE_LIMITS["imports.commit_crew_import"] = MAX_BODY_BYTES


@blueprint.post("/preview")
@blueprint.auth_required(token_auth)
@blueprint.input(ImportPreviewForm, location="files", arg_name="form")
@blueprint.output(ImportPreviewResponse)
def preview_crew_import(site_id: UUID, form: ImportPreviewForm) -> ImportPreviewResponse:
    access = require_superintendent(site_id)
    return build_preview(access.site, read_table(form.file.read(), form.sheet_name), form.mapping)


@blueprint.post("/commit")
@blueprint.auth_required(token_auth)
@blueprint.input(ImportCommitForm, location="files", arg_name="form")
@blueprint.output(ImportResultResponse)
def commit_crew_import(site_id: UUID, form: ImportCommitForm) -> ImportResultResponse:
    # Parsing is slow, so it precedes the lock, and access is checked before each of them.
    require_superintendent(site_id)
    table = read_table(form.file.read(), form.sheet_name)
    lock_site(site_id)
    result = commit_import(require_superintendent(site_id), table, form)
    db.session.commit()
    return ImportResultResponse.model_validate(result)


@blueprint.get("/link")
@blueprint.auth_required(token_auth)
@blueprint.output(ImportLinkResponse)
def get_import_link(site_id: UUID) -> ImportLinkResponse:
    """Return the address of the web import screen, which a phone shows."""
    require_superintendent(site_id)
    return ImportLinkResponse(url=f"{get_settings().web_app_url}/roster/import-export")
