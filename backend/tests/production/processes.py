"""Child processes on loopback ports."""

import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

LOOPBACK = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK, port)) == 0


def wait_until(predicate, description, *, timeout_seconds=90):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s until {description}")
        time.sleep(0.1)
    return result


class Process:
    """A restartable command in its own process group, with its output appended to `log_path`."""

    def __init__(self, arguments, *, log_path, **popen_options):
        self.arguments = [str(argument) for argument in arguments]
        self.log_path = log_path
        self.popen_options = popen_options
        self.popen = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.arguments, stdout=log_file, stderr=log_file, start_new_session=True, **self.popen_options
            )

    def wait_until_ready(self, predicate):
        try:
            wait_until(lambda: self.popen.poll() is not None or predicate(), f"{self.log_path.stem} is ready")
            if self.popen.returncode is not None:
                raise ChildProcessError(f"{self.arguments} exited with status {self.popen.returncode}")
        except (TimeoutError, ChildProcessError) as error:
            error.add_note(self.read_log())
            raise

    def read_log(self):
        return self.log_path.read_text()

    def send_signal(self, signal_number):
        os.killpg(self.popen.pid, signal_number)

    def stop(self, signal_number=signal.SIGKILL):
        if self.popen is not None:
            # The group is gone if the command has already failed.
            with suppress(ProcessLookupError):
                self.send_signal(signal_number)
            self.popen.wait()
            self.popen = None
