from typing import Literal
from uuid import UUID

from pydantic import Field

from flyday.rosters.schemas import QuarterStart
from flyday.schemas import ApiModel

ExportFormat = Literal["xlsx", "csv"]


class ExportQuery(ApiModel):
    format: ExportFormat = "xlsx"


class RosterExportQuery(ExportQuery):
    version_id: UUID | None = Field(default=None, description="A published version.")
    quarter_start: QuarterStart | None = Field(
        default=None,
        description="Without versionId, exports what this quarter's grid shows. "
        "Defaults to the current quarter.",
    )
