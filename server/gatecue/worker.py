"""The Celery application: `celery -A gatecue.worker worker --beat`."""

import logging.config
from datetime import timedelta
from typing import Any

from celery import Celery, signals
from celery.canvas import Signature
from fastapi import BackgroundTasks

from gatecue.logs import LOGGING_CONFIG
from gatecue.settings import get_settings

BROKER_TIMEOUT_SECONDS = 2
CLEANUP_TASKS = [
    "gatecue.accounts.tasks.delete_expired_credentials",
    "gatecue.imports.tasks.delete_expired_imports",
]


def build_celery_config() -> dict[str, Any]:
    redis_url = get_settings().redis_url
    return {
        "broker_url": redis_url or "memory://",
        "task_always_eager": redis_url is None,
        "task_ignore_result": True,
        "task_acks_late": True,
        # A request that enqueues a task must fail quickly while Redis is down.
        "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
        "broker_transport_options": {
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        # A worker waits for Redis indefinitely.
        "broker_connection_max_retries": None,
        "beat_schedule": {
            task: {"task": task, "schedule": timedelta(hours=1)} for task in CLEANUP_TASKS
        },
    }


celery_app = Celery("gatecue", include=["gatecue.accounts.tasks", "gatecue.imports.tasks"])
celery_app.add_defaults(build_celery_config)


@signals.setup_logging.connect
def configure_logging(**signal_arguments: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


def enqueue_task(signature: "Signature[None]", background_tasks: BackgroundTasks) -> None:
    """Publish before the response, which is 503 if Redis is down. Eager tasks run after it."""
    if celery_app.conf.task_always_eager:
        background_tasks.add_task(signature.delay)
    else:
        signature.delay()
