"""Classification of SMTP replies, by their RFC 3463 enhanced status code where they have one."""

import re
from dataclasses import dataclass

# Bad mailbox, system or syntax; moved; null MX; disabled; full. 5.1.0, 5.1.7 and 5.1.8 are
# excluded because servers use them for the sender.
RECIPIENT_STATUS_CODES = {"5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1", "5.2.2"}
STATUS_CODE_PATTERN = re.compile(r"[245]\.\d{1,3}\.\d{1,3}\b")
# Without an enhanced status code, 550 is also the reply to a refused relay or sender.
UNKNOWN_RECIPIENT_PATTERN = re.compile(
    r"(no such|unknown|invalid) (user|recipient|mailbox)"
    r"|(user|recipient|mailbox) (unknown|not found)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class SmtpReply:
    code: int
    text: str

    @property
    def status_code(self) -> str | None:
        match = STATUS_CODE_PATTERN.match(self.text)
        return match[0] if match else None

    @property
    def is_recipient_rejection(self) -> bool:
        """Whether this reply to RCPT reports a permanent fault of the recipient's address."""
        if self.code < 500 or "sender" in self.text.lower().split():
            return False
        if self.status_code is not None:
            return self.status_code in RECIPIENT_STATUS_CODES
        return UNKNOWN_RECIPIENT_PATTERN.search(self.text) is not None

    def __str__(self) -> str:
        """Omit `text`, which often contains the recipient's address."""
        return f"SMTP {self.code} {self.status_code or ''}".rstrip()
