from pydantic import Field

from flyday.schemas import ApiModel, Name


class ProfileRequest(ApiModel):
    display_name: Name


class DeletionStatusRequest(ApiModel):
    token: str = Field(max_length=2000, description="A bearer token whose session has ended.")


class DeletionStatusResponse(ApiModel):
    is_deleted: bool
