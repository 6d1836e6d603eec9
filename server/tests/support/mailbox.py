import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import HOST, find_free_port, wait_until


class Mailbox:
    """A real SMTP server that keeps what it receives."""

    def __init__(self, **smtp_options):
        self.port = find_free_port()
        self.messages = []
        self.refusals_remaining = 0
        self.controller = Controller(
            self, hostname=HOST, port=self.port, server_hostname=HOST, **smtp_options
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusals_remaining:
            self.refusals_remaining -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def pop_message(self):
        wait_until(lambda: self.messages)
        return self.messages.pop()

    def pop_link_token(self):
        text = self.pop_message().get_body("plain").get_content()
        return re.search(r"/auth/link#token=(\S+)", text)[1]


def request_link_token(client, mailbox, email):
    client.post("/auth/magic", json={"email": email}).raise_for_status()
    return mailbox.pop_link_token()


def post_link_token(client, token):
    return client.post("/auth/verify", json={"token": token})
