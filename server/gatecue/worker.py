"""The Celery application of the `worker` and `beat` commands: `celery -A gatecue.worker`."""

import logging.config
from datetime import timedelta
from typing import Any

from celery import Celery, signals
from celery.canvas import Signature
from celery.exceptions import Retry
from fastapi import BackgroundTasks

from gatecue.logs import LOGGING_CONFIG, describe_exception
from gatecue.settings import get_settings

logger = logging.getLogger(__name__)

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


@signals.task_retry.connect
def log_retry_cause(reason: Retry, **signal_arguments: object) -> None:
    """Celery's own line gives only the exception's message, which the formatter omits."""
    logger.warning("A task will be retried after %s.", describe_exception(reason.exc or reason))


def enqueue_task(signature: "Signature[None]", background_tasks: BackgroundTasks) -> None:
    """Publish before the response, which is 503 if Redis is down. Eager tasks run after it."""
    if celery_app.conf.task_always_eager:
        background_tasks.add_task(signature.delay)
    else:
        signature.delay()
