from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from flyday.schemas import ApiModel, create_field_error

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise create_field_error("Enter an email like name@example.com.") from error


def validate_new_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise create_field_error(f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.")
    return password


EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]


class LoginRequest(ApiModel):
    email: EmailAddress
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerificationRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=6)]


class PasswordRequest(ApiModel):
    password: Annotated[str, AfterValidator(validate_new_password)]
    current_password: str = Field(default="", max_length=MAX_PASSWORD_LENGTH)


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class PasswordStatusResponse(ApiModel):
    has_password: bool
    needs_current_password: bool


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
