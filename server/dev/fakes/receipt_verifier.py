from uuid import UUID


class FakeReceiptVerifier:
    """Accepts the receipts that the app's fake Billing issues."""

    def verify_receipt(self, receipt: str, user_id: UUID) -> bool:
        return receipt == f"fake-receipt:{user_id}"
