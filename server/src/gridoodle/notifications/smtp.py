from email.header import Header

import structlog
from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import ValidationError

from gridoodle.notifications.senders import DeliveryStatus, MailMessage

FIRST_PERMANENT_REPLY_CODE = 500
# RFC 3463. A relay reports its own refusal of the sender, such as a missing login, in reply to the recipient.
POLICY_STATUS_PREFIX = "5.7."

logger = structlog.get_logger()


class SmtpMailSender:
    def __init__(self, config: ConnectionConfig) -> None:
        self._mail = FastMail(config)

    async def send_message(self, message: MailMessage) -> DeliveryStatus:
        try:
            await self._mail.send_message(create_message_schema(message))
        except (ValidationError, ConnectionErrors, SMTPException) as error:
            status = classify_error(error)
            logger.warning("mail_failed", error=type(error).__name__, status=status.name)
            return status
        return DeliveryStatus.ACCEPTED


def create_message_schema(message: MailMessage) -> MessageSchema:
    # fastapi-mail passes an ASCII subject through, so a line break or an RFC 2047 word in it would be interpreted.
    subject = Header(" ".join(message.subject.split()), "utf-8", header_name="Subject").encode()
    return MessageSchema.model_validate(
        {"recipients": [message.recipient], "subject": subject, "body": message.body, "subtype": MessageType.plain}
    )


def classify_error(error: Exception) -> DeliveryStatus:
    """Only a fault of the recipient's address is final. An operator can repair any other fault."""
    is_address_refused = isinstance(error, SMTPRecipientsRefused) and all(
        refusal.code >= FIRST_PERMANENT_REPLY_CODE and not refusal.message.startswith(POLICY_STATUS_PREFIX)
        for refusal in error.recipients
    )
    is_final = is_address_refused or isinstance(error, ValidationError)
    return DeliveryStatus.REJECTED if is_final else DeliveryStatus.RETRYABLE
