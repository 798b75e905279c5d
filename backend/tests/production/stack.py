"""The production layout on loopback, for the fault tests and the benchmark."""

import json
import os
import secrets
import subprocess
import sys
import tempfile
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx
import psutil
from django.db import connection
from websockets.sync.client import connect

from config.base_settings import BASE_DIRECTORY
from tests.production.processes import LOOPBACK, Process, find_free_port, is_port_open
from tests.production.services import PostgreSQL, Redis, SmsGateway

# What the reverse proxy adds.
PROXY_HEADERS = {"Host": "karwan.example", "X-Forwarded-Proto": "https"}
# What the Dockerfile copies. The processes see nothing else, so an import of `dev` fails here too.
IMAGE_CONTENTS = ["apps", "config"]


class Server:
    def __init__(self, stack, name, **environment):
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK}:{self.port}"
        self.socket_url = f"ws://{LOOPBACK}:{self.port}/ws"
        self.process = stack.start_module(name, "config.server", PORT=str(self.port), **environment)
        self.http = stack.cleanup.enter_context(self.create_http_client())

    def create_http_client(self):
        return httpx.Client(base_url=self.url, headers=PROXY_HEADERS, timeout=30, trust_env=False)

    def wait_until_ready(self):
        self.process.wait_until_ready(lambda: is_port_open(self.port) and self.http.get("/ready").is_success)

    def get_workers(self):
        """Return the live worker processes of a server that has more than one."""
        children = psutil.Process(self.process.popen.pid).children()
        return [
            child
            for child in children
            if child.status() != psutil.STATUS_ZOMBIE and "--multiprocessing-fork" in child.cmdline()
        ]

    def call_api(self, method, path, *, token=None, body=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return self.http.request(method, f"/api/v1{path}", headers=headers, json=body)

    @contextmanager
    def open_socket(self, token):
        with connect(self.socket_url, proxy=None) as socket:
            socket.send(json.dumps({"type": "authenticate", "token": token}))
            assert json.loads(socket.recv(timeout=30)) == {"type": "ready"}
            yield socket


class Stack:
    def __init__(self, directory, cleanup, log_level):
        self.directory = directory
        self.cleanup = cleanup
        self.postgresql = PostgreSQL(directory)
        self.redis = Redis(directory)
        self.sms_gateway = SmsGateway()
        self.environment = {
            "PATH": os.environ["PATH"],
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "LOG_LEVEL": log_level,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": "https://karwan.example",
            "DATABASE_URL": self.postgresql.get_url("karwan"),
            "REDIS_URL": self.redis.url,
            "SMTP_URL": f"smtp://{LOOPBACK}:{self.sms_gateway.port}",
            "SMS_GATEWAY_ADDRESS": "{digits}@sms.invalid",
            "SMS_SENDER_ADDRESS": "codes@karwan.example",
        }

    def start_services(self):
        self.cleanup.callback(self.postgresql.crash)
        self.postgresql.create_cluster()
        self.postgresql.start()
        self.postgresql.run_client("createdb", "karwan")
        self.cleanup.callback(self.redis.process.stop)
        self.redis.start()
        self.sms_gateway.start()
        self.cleanup.callback(self.sms_gateway.stop)

    def start_module(self, name, *arguments, **environment):
        process = Process(
            [sys.executable, "-m", *arguments],
            log_path=self.directory / f"{name}.log",
            cwd=self.directory,
            env=self.environment | environment,
        )
        process.start()
        self.cleanup.callback(process.stop)
        return process

    def start_celery(self, command, *options):
        log_option = f"--loglevel={self.environment['LOG_LEVEL']}"
        return self.start_module(command, "celery", "--app=config", command, log_option, *options)

    def run_module(self, *arguments):
        """Run `python -m <arguments>` with the production settings, and return its output."""
        return subprocess.check_output(
            [sys.executable, "-m", *arguments], cwd=self.directory, env=self.environment, text=True
        )

    def connect_orm(self):
        """Point this process's ORM at the stack's database, so that factories arrange data in it."""
        connection.close()
        connection.settings_dict.update(
            HOST=LOOPBACK, PORT=self.postgresql.port, USER="karwan", PASSWORD="", NAME="karwan", OPTIONS={}
        )
        self.cleanup.callback(connection.close)


@contextmanager
def run_stack(*, worker_counts, log_level="INFO"):
    """Yield a ready stack with one server for each of `worker_counts`, a Celery worker and beat."""
    with tempfile.TemporaryDirectory(prefix="karwan-") as directory_name, ExitStack() as cleanup:
        directory = Path(directory_name)
        # PostgreSQL's account has to reach its data directory.
        directory.chmod(0o711)
        for name in IMAGE_CONTENTS:
            (directory / name).symlink_to(BASE_DIRECTORY / name)

        stack = Stack(directory, cleanup, log_level)
        stack.start_services()
        stack.run_module("django", "migrate")
        stack.connect_orm()
        stack.servers = [
            Server(stack, f"server-{index}", WEB_CONCURRENCY=str(worker_count))
            for index, worker_count in enumerate(worker_counts)
        ]
        stack.worker = stack.start_celery("worker", "--concurrency=1")
        stack.beat = stack.start_celery("beat")
        for server in stack.servers:
            server.wait_until_ready()
        stack.worker.wait_until_ready(lambda: " ready." in stack.worker.read_log())
        yield stack
