from pydantic import Field

from flyday.schemas import ApiModel

MAX_RECEIPT_LENGTH = 200_000


class PurchaseRequest(ApiModel):
    receipt: str = Field(max_length=MAX_RECEIPT_LENGTH)


class BillingStatusResponse(ApiModel):
    can_verify_receipts: bool
    operator_email: str | None
