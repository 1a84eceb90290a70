"""Settings read from environment variables of the same name in upper case."""

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    secret_key: str = Field(min_length=32)
    web_app_url: str
    redis_url: str | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    operator_email: str | None = None
