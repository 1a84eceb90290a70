from flyday.interfaces import Email


class FakeEmailSender:
    def __init__(self) -> None:
        self.sent_emails: list[Email] = []

    def send_email(self, email: Email) -> None:
        self.sent_emails.append(email)
