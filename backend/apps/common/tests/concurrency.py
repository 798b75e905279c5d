import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(functions):
    """Start `functions` at the same moment, each on its own thread and connection, and return the results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=20)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
