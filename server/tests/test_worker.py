from uuid import uuid4

import pytest

from gatecue.worker import celery_app
from tests.support.mailbox import post_link_token, request_link_token
from tests.support.processes import HOST, run_module, run_server
from tests.support.tcp_proxy import run_tcp_proxy

WORKER_ARGUMENTS = ["celery", "-A", "gatecue.worker", "worker", "--concurrency", "1"]


@pytest.fixture
def redis_proxy(redis_url):
    with run_tcp_proxy(redis_url, default_port=6379) as proxy:
        yield proxy


@pytest.fixture
def server_with_worker(live_database_url, redis_proxy, mailbox):
    """Only the worker is given the SMTP server, so any mail proves that it ran the task."""
    with (
        run_module(
            WORKER_ARGUMENTS,
            DATABASE_URL=live_database_url,
            REDIS_URL=redis_proxy.url,
            SMTP_HOST=HOST,
            SMTP_PORT=mailbox.port,
        ),
        run_server(live_database_url, REDIS_URL=redis_proxy.url) as server,
    ):
        yield server


def sign_in_by_link(server, mailbox):
    token = request_link_token(server.client, mailbox, f"{uuid4().hex}@example.com")
    return post_link_token(server.client, token)


def test_worker_delivers_a_link_after_a_temporary_refusal(server_with_worker, mailbox):
    mailbox.refusals_remaining = 1

    assert sign_in_by_link(server_with_worker, mailbox).status_code == 200


def test_links_work_after_a_redis_restart(server_with_worker, redis_proxy, mailbox):
    sign_in_by_link(server_with_worker, mailbox)

    redis_proxy.stop()
    redis_proxy.start()

    assert sign_in_by_link(server_with_worker, mailbox).status_code == 200


def test_every_scheduled_task_is_registered(settings):
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_tasks
    assert scheduled_tasks <= set(celery_app.tasks)
