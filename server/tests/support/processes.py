"""Runs the real server and worker as child processes, on loopback only."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from gatecue.settings import Settings, get_settings

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
RATE_LIMIT_NAMES = [name for name in Settings.model_fields if name.startswith("rate_limit_")]
UNREACHABLE_RATE_LIMIT = "100000/second"


@dataclass
class Server:
    url: str
    process: subprocess.Popen[bytes]
    log_path: Path
    client: httpx2.Client


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def build_environment(**variables: object) -> dict[str, str]:
    """Return this process's environment with `variables` in place of its server settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    defaults = {name.upper(): UNREACHABLE_RATE_LIMIT for name in RATE_LIMIT_NAMES}
    defaults["SECRET_KEY"] = get_settings().secret_key.get_secret_value()
    return inherited | defaults | {name: str(value) for name, value in variables.items()}


@contextmanager
def run_module(
    arguments: Sequence[str], **variables: object
) -> Iterator[tuple[subprocess.Popen[bytes], Path]]:
    """Run `python -m` in an empty directory, where there is no .env. Yield it and its log."""
    with TemporaryDirectory() as directory:
        log_path = Path(directory) / "output.log"
        with log_path.open("wb") as log:
            process = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=directory,
                env=build_environment(**variables),
                stdout=log,
                stderr=log,
            )
        try:
            yield process, log_path
        finally:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)


@contextmanager
def run_server(
    database_url: str, arguments: Sequence[str] = ("gatecue", "serve"), **variables: object
) -> Iterator[Server]:
    port = find_free_port()
    url = f"http://{HOST}:{port}"
    arguments = [*arguments, "--host", HOST, "--port", str(port)]
    with run_module(arguments, DATABASE_URL=database_url, **variables) as (process, log_path):
        wait_until(lambda: process.poll() is not None or is_listening(port))
        if process.poll() is not None:
            raise RuntimeError(f"The server exited at start:\n{log_path.read_text()}")
        with httpx2.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            yield Server(url, process, log_path, client)
