"""Private instances of the services that the server depends on."""

import email
import os
import pwd
import re
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path

import redis
from aiosmtpd.controller import Controller

from tests.production.processes import LOOPBACK, Process, find_free_port, is_port_open


class PostgreSQL:
    def __init__(self, directory):
        self.port = find_free_port()
        self.binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        self.data_directory = directory / "postgresql"
        self.data_directory.mkdir(mode=0o700)
        self.account_options = {"cwd": self.data_directory}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            account = pwd.getpwnam("nobody")
            os.chown(self.data_directory, account.pw_uid, account.pw_gid)
            self.account_options |= {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}
        self.process = Process(
            [self.binary_directory / "postgres", "-D", ".", "-h", LOOPBACK, "-p", self.port, "-k", ""],
            log_path=directory / "postgresql.log",
            **self.account_options,
        )

    def create_cluster(self):
        options = ["--username=karwan", "--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync"]
        subprocess.run(
            [self.binary_directory / "initdb", *options, "."],
            check=True,
            stdout=subprocess.DEVNULL,
            **self.account_options,
        )

    def start(self):
        self.process.start()
        self.process.wait_until_ready(
            lambda: self.run_client("pg_isready", "-q", check=False).returncode == 0
        )

    def crash(self):
        """Stop without a checkpoint, so that the next start has to recover from the write-ahead log."""
        self.process.stop(signal.SIGQUIT)

    def get_url(self, database_name):
        return f"postgres://karwan@{LOOPBACK}:{self.port}/{database_name}"

    def run_client(self, program, *arguments, check=True):
        environment = {
            "PGHOST": LOOPBACK,
            "PGPORT": str(self.port),
            "PGUSER": "karwan",
            "PGDATABASE": "postgres",
        }
        return subprocess.run([self.binary_directory / program, *arguments], env=environment, check=check)


class Redis:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK}:{self.port}/0"
        self.process = Process(
            ["redis-server", "--bind", LOOPBACK, "--port", self.port, "--save", ""],
            log_path=directory / "redis.log",
            cwd=directory,
        )

    def start(self):
        self.process.start()
        self.process.wait_until_ready(lambda: is_port_open(self.port))

    def list_channels(self):
        with redis.Redis.from_url(self.url) as client:
            return client.pubsub_channels()

    @contextmanager
    def stop_temporarily(self):
        self.process.stop()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def freeze_temporarily(self):
        """Keep every connection open but answer nothing."""
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)


class SmsGateway:
    """An SMTP server that keeps the codes it receives."""

    def __init__(self):
        self.port = find_free_port()
        self.code_by_address = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd names the hook.
        body = email.message_from_bytes(envelope.content).get_payload()
        self.code_by_address[envelope.rcpt_tos[0]] = re.search(r"\d{6}", body).group()
        return "250 OK"

    def get_code(self, phone):
        return self.code_by_address.get(f"{phone.removeprefix('+')}@sms.invalid")

    def start(self):
        self.controller = Controller(
            self, hostname=LOOPBACK, port=self.port, server_hostname="sms.invalid", ready_timeout=60
        )
        self.controller.start()

    def stop(self):
        self.controller.stop()

    @contextmanager
    def stop_temporarily(self):
        self.stop()
        try:
            yield
        finally:
            self.start()
