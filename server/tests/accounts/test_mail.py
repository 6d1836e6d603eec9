import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from gatecue.accounts.mail import build_link_message, send_message
from tests.support.mailbox import Mailbox
from tests.support.processes import HOST

EMAIL = "rosa@example.com"


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def received_logins():
    return []


@pytest.fixture(params=["starttls", "tls"])
def tls_mailbox(request, certificate_authority, received_logins, settings, monkeypatch):
    def accept_login(server, session, envelope, mechanism, credentials):
        received_logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    tls_options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        # aiosmtpd's requirement recognizes STARTTLS only.
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }
    mailbox = Mailbox(authenticator=accept_login, **tls_options[request.param])
    monkeypatch.setattr(settings, "smtp_host", HOST)
    monkeypatch.setattr(settings, "smtp_port", mailbox.port)
    monkeypatch.setattr(settings, "smtp_security", request.param)
    monkeypatch.setattr(settings, "smtp_username", "mailer")
    monkeypatch.setattr(settings, "smtp_password", SecretStr("secret"))
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture
def trust_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


def send_link():
    send_message(build_link_message(EMAIL, "abc", "en"), EMAIL)


def test_mail_is_delivered_over_tls(tls_mailbox, trust_certificate):
    send_link()

    assert tls_mailbox.pop_link_token() == "abc"


def test_sender_logs_in_with_the_configured_credentials(
    tls_mailbox, trust_certificate, received_logins
):
    send_link()

    assert received_logins == [(b"mailer", b"secret")]


def test_untrusted_certificate_is_refused(tls_mailbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_link()
