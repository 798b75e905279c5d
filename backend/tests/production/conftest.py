import pytest

from tests.production.stack import run_stack


@pytest.fixture(scope="session")
def stack(django_db_blocker):
    """Two servers: the first with two worker processes, the second with one."""
    # The most verbose level is the one at which a secret is most likely to reach a log.
    with django_db_blocker.unblock(), run_stack(worker_counts=[2, 1], log_level="DEBUG") as running_stack:
        yield running_stack


@pytest.fixture
def server(stack):
    return stack.servers[1]
