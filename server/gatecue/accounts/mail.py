import html
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from string import Template
from urllib.parse import urlsplit

from gatecue.accounts.schemas import Language
from gatecue.accounts.texts import TEXTS
from gatecue.settings import get_settings

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
SMTP_TIMEOUT_SECONDS = 5


def read_template(file_name: str) -> str:
    return (TEMPLATE_DIRECTORY / file_name).read_text(encoding="utf-8")


def build_link_message(recipient: str, token: str, language: Language) -> EmailMessage:
    settings = get_settings()
    # Browsers never send the fragment, so the token reaches no proxy or access log.
    link_url = f"{settings.public_url.rstrip('/')}/auth/link#token={token}"
    values = {**TEXTS[language], "language": language, "link_url": link_url}
    html_values = {name: html.escape(value) for name, value in values.items()}

    message = EmailMessage()
    message["Subject"] = values["subject"]
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    text_body = Template(read_template("link_mail.txt")).substitute(values)
    html_body = Template(read_template("link_mail.html")).substitute(html_values)
    message.set_content(text_body, cte="quoted-printable")
    message.add_alternative(html_body, subtype="html", cte="quoted-printable")
    return message


def connect_to_smtp() -> smtplib.SMTP:
    settings = get_settings()
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(message: EmailMessage, recipient: str) -> None:
    settings = get_settings()
    with connect_to_smtp() as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        # The envelope is explicit because header parsing decodes some local parts differently.
        smtp.send_message(message, to_addrs=[recipient])
